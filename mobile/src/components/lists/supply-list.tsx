import { addSupplyToGroceries, stocks, type Stock } from '@household-care/core/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, EmptyState, IconButton, Row, ScreenBody, Section, toast } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useRunOrToast } from '@/hooks/use-run';
import { useFormat } from '@/i18n';
import { StockSheet } from './stock-sheet';
import { SupplySheet } from './supply-sheet';

type OpenSheet = { kind: 'adjust'; stock: Stock } | { kind: 'edit'; stock?: Stock };

export function SupplyList() {
  const { t } = useTranslation('lists');
  const format = useFormat();
  const run = useRunOrToast();
  const all = stocks(useView());
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  const addToGrocery = async ({ id, name }: Stock['supply']) => {
    if (await run(addSupplyToGroceries(id))) toast(t('supplies.addedToGrocery', { name }));
  };

  return (
    <ScreenBody>
      {all.length === 0 ? (
        <EmptyState icon="cube-outline" title={t('supplies.empty')} message={t('supplies.emptyHelp')} />
      ) : (
        <Section>
          {all.map((stock) => {
            const { supply, qty, low, groceryOfferId } = stock;
            return (
              <View key={supply.id}>
                <Row
                  title={supply.name}
                  subtitle={t('supplies.left', { qty: format.number(qty), unit: supply.unit })}
                  trailing={low && <Badge tone="moderate" label={t('supplies.low')} />}
                  onPress={() => setSheet({ kind: 'adjust', stock })}
                  action={
                    <IconButton
                      icon="ellipsis-horizontal"
                      color="inkQuiet"
                      label={t('editNamed', { name: supply.name })}
                      onPress={() => setSheet({ kind: 'edit', stock })}
                    />
                  }
                />
                {groceryOfferId && (
                  <Button
                    compact
                    variant="outline"
                    icon="cart-outline"
                    className="mx-4 mb-3 self-start"
                    label={t('supplies.addToGrocery')}
                    onPress={() => void addToGrocery(supply)}
                  />
                )}
              </View>
            );
          })}
        </Section>
      )}
      <Button
        variant="outline"
        icon="add"
        label={t('supplies.add')}
        onPress={() => setSheet({ kind: 'edit' })}
      />
      {sheet?.kind === 'adjust' && <StockSheet stock={sheet.stock} onClose={close} />}
      {sheet?.kind === 'edit' && <SupplySheet stock={sheet.stock} onClose={close} />}
    </ScreenBody>
  );
}
