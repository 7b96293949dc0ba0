import type { ComponentProps } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui';

interface AmountAndUnitProps<Input extends FieldValues, Output> {
  form: ComponentProps<typeof FormField<Input, Output>>['form'];
  amount: FieldPath<Input>;
  unit: FieldPath<Input>;
  label: string;
}

export function AmountAndUnit<Input extends FieldValues, Output>({
  form,
  amount,
  unit,
  label,
}: AmountAndUnitProps<Input, Output>) {
  const { t } = useTranslation('lists');
  return (
    <View className="flex-row flex-wrap gap-3">
      <FormField className="grow basis-28" form={form} name={amount} label={label} inputMode="decimal" />
      <FormField
        className="grow basis-28"
        form={form}
        name={unit}
        label={t('supplies.unit')}
        placeholder={t('supplies.unitExample')}
        autoCapitalize="none"
      />
    </View>
  );
}
