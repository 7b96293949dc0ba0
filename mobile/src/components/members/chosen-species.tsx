import { speciesById, speciesName } from '@household-care/core/catalog';
import { checkNewMember } from '@household-care/core/members';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentityNotes } from '@/components/hazards/check-notes';
import { Verdict } from '@/components/hazards/verdict';
import { IconButton, Row, Section } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import type { MemberForm } from './member-form';
import { SpeciesPicture } from './species-picture';

interface ChosenSpeciesProps {
  form: MemberForm;
  memberId?: string;
  onChange: () => void;
  onMatch: (speciesId: string) => void;
}

/** Tops a member's form, so that whom it affects is known before any detail is typed. */
export function ChosenSpecies({ form, memberId, onChange, onMatch }: ChosenSpeciesProps) {
  const { t, i18n } = useTranslation('members');
  const [kind, chosenId, fromPhoto, name] = useWatch({
    control: form.control,
    name: ['kind', 'speciesId', 'fromPhoto', 'name'],
  });
  const species = chosenId === null ? undefined : speciesById(chosenId);
  const check = checkNewMember(useView(), {
    id: memberId,
    kind,
    speciesId: species?.id ?? null,
    fromPhoto,
    name,
  });

  return (
    <>
      <Section>
        <Row
          leading={<SpeciesPicture species={species ?? { kind }} size={56} />}
          title={species ? speciesName(species, i18n.language) : t(`unlisted.${kind}`)}
          subtitle={species?.scientificName}
          action={<IconButton icon="swap-horizontal" label={t('fields.changeSpecies')} onPress={onChange} />}
        >
          {species && <Verdict check={check} />}
        </Row>
      </Section>
      <IdentityNotes check={check} onMatch={onMatch} />
    </>
  );
}
