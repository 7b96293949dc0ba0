import type { MemberKind } from '@household-care/core/model';
import { useTranslation } from 'react-i18next';
import { Illustration } from '@/components/art';
import { ChoiceCard } from '@/components/ui';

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
