import { nameSchema, timeOfDaySchema, type Entity } from '@household-care/core/model';
import { removeMeal, saveMeal } from '@household-care/core/records';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountAndUnit } from '@/components/forms/amount-and-unit';
import { positiveAmount } from '@/components/forms/amount-schemas';
import { ConfirmedCommand } from '@/components/forms/confirmed-command';
import { FormSheet } from '@/components/forms/form-sheet';
import { Bound, FormField, TimeField, useZodForm } from '@/components/ui';
import { useRun } from '@/hooks/use-run';
import { useFormat } from '@/i18n';

export function MealSheet({
  memberId,
  meal,
  onClose,
}: {
  memberId: string;
  meal?: Entity<'mealItem'>;
  onClose: () => void;
}) {
  const { t } = useTranslation(['records', 'common']);
  const format = useFormat();
  const run = useRun();
  const form = useZodForm(
    z.object({
      food: nameSchema,
      amount: positiveAmount(format.language),
      unit: nameSchema,
      time: timeOfDaySchema,
    }),
    {
      food: meal?.food ?? '',
      amount: meal ? format.inputNumber(meal.portion.thousandths / 1000) : '',
      unit: meal?.portion.unit ?? 'g',
      time: meal?.time ?? '08:00',
    },
  );
  const save = form.submit((input) => run(saveMeal(memberId, input, meal)).then(onClose));
  return (
    <FormSheet form={form} onSave={save} onClose={onClose} title={t(meal ? 'meals.edit' : 'meals.add')}>
      <FormField form={form} name="food" label={t('meals.food')} />
      <AmountAndUnit form={form} amount="amount" unit="unit" label={t('meals.amount')} />
      <Bound form={form} name="time">
        {(input) => <TimeField label={t('common:clock.time')} {...input} />}
      </Bound>
      {meal && (
        <ConfirmedCommand
          label={t('common:actions.remove')}
          title={t('meals.removeQuestion')}
          command={removeMeal(meal.id)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
