import { removeSupply, saveSupply, type Stock } from '@household-care/core/lists';
import { nameSchema } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { RemoveButton } from '@/components/records/remove-button';
import { Button, FormField, Sheet, useZodForm } from '@/components/ui';
import { useRun } from '@/hooks/use-run';
import { useFormat } from '@/i18n';
import { amountFromZero } from './amount-fields';

export function SupplySheet({ stock, onClose }: { stock?: Stock; onClose: () => void }) {
  const { t } = useTranslation(['lists', 'common']);
  const format = useFormat();
  const run = useRun();
  const supply = stock?.supply;
  const amount = amountFromZero(format.language);
  const form = useZodForm(
    z.object({ name: nameSchema, qty: amount, unit: nameSchema, lowThreshold: amount }),
    {
      name: supply?.name ?? '',
      qty: stock ? format.inputNumber(stock.qty) : '',
      unit: supply?.unit ?? '',
      lowThreshold: supply ? format.inputNumber(supply.lowThousandths / 1000) : '',
    },
  );
  const save = form.submit(({ qty, ...values }) =>
    run(saveSupply({ ...values, qty: qty === stock?.qty ? undefined : qty }, supply)).then(onClose),
  );

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={form.dirty}
      title={t(supply ? 'supplies.edit' : 'supplies.add')}
      footer={<Button label={t('common:actions.save')} busy={form.busy} onPress={save} />}
    >
      <FormField form={form} name="name" label={t('supplies.name')} />
      <View className="flex-row flex-wrap gap-3">
        <FormField
          className="grow basis-28"
          form={form}
          name="qty"
          label={t('quantity')}
          inputMode="decimal"
        />
        <FormField
          className="grow basis-28"
          form={form}
          name="unit"
          label={t('supplies.unit')}
          placeholder={t('supplies.unitExample')}
          autoCapitalize="none"
        />
      </View>
      <FormField
        form={form}
        name="lowThreshold"
        label={t('supplies.threshold')}
        hint={t('supplies.thresholdHint')}
        inputMode="decimal"
      />
      {supply && (
        <RemoveButton
          label={t('common:actions.delete')}
          question={t('supplies.deleteQuestion', { name: supply.name })}
          command={removeSupply(supply.id)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}
