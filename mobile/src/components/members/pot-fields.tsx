import { estimatedWaterDays } from '@household-care/core/members';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, SectionTitle } from '@/components/ui';
import type { MemberForm } from './member-form';
import { PotChoices } from './pot-choices';

export function PotFields({ form }: { form: MemberForm }) {
  const { t } = useTranslation('members');
  const [speciesId, pot] = useWatch({ control: form.control, name: ['speciesId', 'pot'] });
  const estimate = estimatedWaterDays(speciesId);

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
      <PotChoices
        value={pot}
        onChange={(changed) => form.setValue('pot', { ...pot, ...changed }, { shouldDirty: true })}
      />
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
