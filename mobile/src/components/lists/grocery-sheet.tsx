import { removeGrocery, saveGrocery } from '@household-care/core/lists';
import { nameSchema, type Entity } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { positiveAmount } from '@/components/forms/amount-schemas';
import { FormSheet } from '@/components/forms/form-sheet';
import { Button, FormField, useZodForm } from '@/components/ui';
import { useRun, useRunOrToast } from '@/hooks/use-run';
import { useFormat } from '@/i18n';

export function GrocerySheet({ item, onClose }: { item: Entity<'groceryItem'>; onClose: () => void }) {
  const { t } = useTranslation(['lists', 'common']);
  const format = useFormat();
  const run = useRun();
  const runOrToast = useRunOrToast();
  const form = useZodForm(z.object({ text: nameSchema, qty: positiveAmount(format.language) }), {
    text: item.text,
    qty: format.inputNumber(item.qtyThousandths / 1000),
  });
  const save = form.submit((values) => run(saveGrocery(values, item)).then(onClose));
  return (
    <FormSheet form={form} onSave={save} onClose={onClose} title={t('groceries.edit')}>
      <FormField form={form} name="text" label={t('groceries.item')} />
      <FormField form={form} name="qty" label={t('quantity')} inputMode="decimal" />
      <Button
        variant="danger-text"
        icon="trash-outline"
        label={t('common:actions.remove')}
        onPress={() => void runOrToast(removeGrocery(item.id)).then(onClose)}
      />
    </FormSheet>
  );
}
