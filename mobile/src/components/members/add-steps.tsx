import type { MemberKind } from '@household-care/core/model';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Illustration } from '@/components/art';
import { Bound, ChoiceCard, FormField, SwitchRow } from '@/components/ui';
import { AnimalFields } from './animal-fields';
import { LastWateredField } from './last-watered-field';
import type { MemberForm } from './member-form';
import { PotFields } from './pot-fields';

const KIND_ART = { animal: 'cat', plant: 'split-leaf' } as const;

export function KindChoices({ onChoose }: { onChoose: (kind: MemberKind) => void }) {
  const { t } = useTranslation('members');
  return (['animal', 'plant'] as const).map((kind) => (
    <ChoiceCard
      key={kind}
      title={t(`kind.${kind}`)}
      description={t(`add.examples.${kind}`)}
      art={<Illustration name={KIND_ART[kind]} size={88} />}
      onPress={() => onChoose(kind)}
    />
  ));
}

export function NewMemberFields({ form }: { form: MemberForm }) {
  const { t } = useTranslation('members');
  const [kind, cutFlowers] = useWatch({ control: form.control, name: ['kind', 'cutFlowers'] });
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {kind === 'animal' ? (
        <AnimalFields form={form} />
      ) : (
        <Bound form={form} name="cutFlowers">
          {({ value, onChange }) => (
            <SwitchRow
              flush
              title={t('cutFlowers')}
              subtitle={t('fields.cutFlowersNote')}
              {...{ value, onChange }}
            />
          )}
        </Bound>
      )}
      {kind === 'plant' && !cutFlowers && (
        <>
          <Bound form={form} name="lastWateredOn">
            {(input) => <LastWateredField {...input} />}
          </Bound>
          <PotFields form={form} />
        </>
      )}
    </>
  );
}
