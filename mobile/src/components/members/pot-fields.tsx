import { estimatedWaterDays } from '@household-care/core/members';
import { potSetupSchema } from '@household-care/core/model';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound, ChipGroup, FormField, SectionTitle, SwitchRow } from '@/components/ui';
import type { MemberForm } from './member-form';

const CHOICES = ['location', 'light', 'potMaterial', 'soilMix'] as const;

export function PotFields({ form }: { form: MemberForm }) {
  const { t } = useTranslation('members');
  const estimate = estimatedWaterDays(useWatch({ control: form.control, name: 'speciesId' }));

  return (
    <>
      <FormField
        form={form}
        name="baseWaterDays"
        label={t('fields.baseWaterDays')}
        hint={estimate === null ? t('fields.noEstimate') : t('fields.estimate', { count: estimate })}
        inputMode="decimal"
        suffix={t('fields.days')}
      />
      <SectionTitle title={t('fields.potSetup')} />
      {CHOICES.map((field) => (
        <Bound key={field} form={form} name={`pot.${field}`}>
          {(input) => (
            <ChipGroup
              label={t(`fields.${field}`)}
              options={potSetupSchema.shape[field].options.map((value) => ({
                value,
                label: t(`pot.${value}`),
              }))}
              {...input}
            />
          )}
        </Bound>
      ))}
      <Bound form={form} name="pot.drainage">
        {({ value, onChange }) => <SwitchRow flush title={t('fields.drainage')} {...{ value, onChange }} />}
      </Bound>
      <FormField
        optional
        form={form}
        name="pot.potDiameterCm"
        label={t('fields.potDiameter')}
        inputMode="decimal"
        suffix="cm"
      />
    </>
  );
}
