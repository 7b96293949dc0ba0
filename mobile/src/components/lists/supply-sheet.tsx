import { removeSupply, saveSupply, type Stock } from '@household-care/core/lists';
import { nameSchema } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountAndUnit } from '@/components/forms/amount-and-unit';
import { amountFromZero } from '@/components/forms/amount-schemas';
import { ConfirmedCommand } from '@/components/forms/confirmed-command';
import { FormSheet } from '@/components/forms/form-sheet';
import { FormField, useZodForm } from '@/components/ui';
import { useRun } from '@/hooks/use-run';
import { useFormat } from '@/i18n';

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
    <FormSheet
      form={form}
      onSave={save}
      onClose={onClose}
      title={t(supply ? 'supplies.edit' : 'supplies.add')}
    >
      <FormField form={form} name="name" label={t('supplies.name')} />
      <AmountAndUnit form={form} amount="qty" unit="unit" label={t('quantity')} />
      <FormField
        form={form}
        name="lowThreshold"
        label={t('supplies.threshold')}
        hint={t('supplies.thresholdHint')}
        inputMode="decimal"
      />
      {supply && (
        <ConfirmedCommand
          label={t('common:actions.delete')}
          title={t('supplies.deleteQuestion', { name: supply.name })}
          command={removeSupply(supply.id)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
