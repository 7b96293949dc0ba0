import { nameSchema, timeOfDaySchema, type Entity } from '@household-care/core/model';
import { isSitter } from '@household-care/core/plan';
import { mealsOf, removeMeal, saveMeal } from '@household-care/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { positiveAmount } from '@/components/lists/amount-fields';
import {
  Bound,
  Button,
  EmptyState,
  FormField,
  Row,
  ScreenBody,
  Section,
  Sheet,
  TimeField,
  useZodForm,
} from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { useRun } from '@/hooks/use-run';
import { currentFormat, useFormat } from '@/i18n';
import { RemoveButton } from './remove-button';

type Meal = Entity<'mealItem'>;

export function mealText({ time, portion }: Meal) {
  const format = currentFormat();
  return `${format.time(time)} · ${format.number(portion.thousandths / 1000)} ${portion.unit}`;
}

function MealSheet({ memberId, meal, onClose }: { memberId: string; meal?: Meal; onClose: () => void }) {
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
    <Sheet
      open
      onClose={onClose}
      dirty={form.dirty}
      title={t(meal ? 'meals.edit' : 'meals.add')}
      footer={<Button label={t('common:actions.save')} busy={form.busy} onPress={save} />}
    >
      <FormField form={form} name="food" label={t('meals.food')} />
      <View className="flex-row flex-wrap gap-3">
        <FormField
          className="grow basis-28"
          form={form}
          name="amount"
          label={t('meals.amount')}
          inputMode="decimal"
        />
        <FormField
          className="grow basis-28"
          form={form}
          name="unit"
          label={t('unit')}
          autoCapitalize="none"
        />
      </View>
      <Bound form={form} name="time">
        {(input) => <TimeField label={t('common:clock.time')} {...input} />}
      </Bound>
      {meal && (
        <RemoveButton
          label={t('common:actions.remove')}
          question={t('meals.removeQuestion')}
          command={removeMeal(meal.id)}
          onRemoved={onClose}
        />
      )}
    </Sheet>
  );
}

export function MealsTab({ memberId }: { memberId: string }) {
  const { t } = useTranslation('records');
  const view = useView();
  const meals = mealsOf(view, memberId);
  const canEdit = !isSitter(view);
  const [editing, setEditing] = useState<{ meal?: Meal }>();
  return (
    <ScreenBody>
      {meals.length === 0 ? (
        <EmptyState icon="restaurant-outline" title={t('meals.empty')} message={t('meals.emptyHelp')} />
      ) : (
        <Section>
          {meals.map((meal) => (
            <Row
              key={meal.id}
              icon="restaurant-outline"
              title={meal.food}
              subtitle={mealText(meal)}
              onPress={canEdit ? () => setEditing({ meal }) : undefined}
            />
          ))}
        </Section>
      )}
      {canEdit && (
        <Button variant="outline" icon="add" label={t('meals.add')} onPress={() => setEditing({})} />
      )}
      {editing && <MealSheet memberId={memberId} meal={editing.meal} onClose={() => setEditing(undefined)} />}
    </ScreenBody>
  );
}
