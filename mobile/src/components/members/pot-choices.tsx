import { potSetupSchema, type PotSetup } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { ChipGroup, SwitchRow } from '@/components/ui';

const CHOICES = ['location', 'light', 'potMaterial', 'soilMix'] as const;

type Choices = Omit<PotSetup, 'potDiameterCm'>;

/** The factors that adjust a soil check. */
export function PotChoices({
  value,
  onChange,
}: {
  value: Choices;
  onChange: (changed: Partial<Choices>) => void;
}) {
  const { t } = useTranslation('members');
  return (
    <>
      {CHOICES.map((field) => (
        <ChipGroup
          key={field}
          label={t(`fields.${field}`)}
          options={potSetupSchema.shape[field].options.map((option) => ({
            value: option,
            label: t(`pot.${option}`),
          }))}
          value={value[field]}
          onChange={(chosen) => onChange({ [field]: chosen })}
        />
      ))}
      <SwitchRow
        flush
        title={t('fields.drainage')}
        value={value.drainage}
        onChange={(drainage) => onChange({ drainage })}
      />
    </>
  );
}
