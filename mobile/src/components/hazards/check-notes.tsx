import { matchMemberName, sourceLink, speciesName } from '@household-care/core/catalog';
import type { MemberCheck } from '@household-care/core/hazards';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { SourceLinks } from './source-links';
import { useNames } from './use-names';

const MOST_NAMES_WITH_LINKS = 4;

interface IdentityNotesProps {
  check: Pick<MemberCheck, 'subject' | 'listed'>;
  /** Takes the species that the member's name suggests. */
  onMatch?: (speciesId: string) => void;
}

/** Why the whole check may not apply: an unlisted species, or one guessed from a photo. */
export function IdentityNotes({ check: { subject, listed }, onMatch }: IdentityNotesProps) {
  const { t, i18n } = useTranslation('hazards');
  const { kind, fromPhoto } = subject.identity;
  if (listed) {
    return fromPhoto ? (
      <Banner icon="camera-outline" title={t('photo.title')} message={t('photo.message')} />
    ) : null;
  }

  const match = matchMemberName(subject.name, i18n.language, kind);
  const species = match && speciesName(match, i18n.language);
  return (
    <>
      <Banner icon="help-circle-outline" title={t('unlisted.title')} message={t('unlisted.message')} />
      {match && (
        <Banner
          tone="moderate"
          title={t('match.title', { species, scientific: match.scientificName })}
          message={t('match.message')}
          action={onMatch && { label: t('match.accept', { species }), onPress: () => onMatch(match.id) }}
        />
      )}
    </>
  );
}

/** The pairs that have no card: unanswered ones, and those that the sources list as non-toxic. */
export function PairNotes({ check: { cards, notReviewed, noneKnown, subject } }: { check: MemberCheck }) {
  const { t } = useTranslation('hazards');
  const names = useNames();
  const cleared = noneKnown.flatMap(({ residents }) => residents);
  const sources = uniq(noneKnown.flatMap(({ sources }) => sources));
  const linked = cleared.length <= MOST_NAMES_WITH_LINKS || subject.identity.kind === 'plant';

  if (cards.length + notReviewed.length + cleared.length === 0) {
    return (
      <Banner icon="home-outline" title={t('alone.title')} message={t(`alone.${subject.identity.kind}`)} />
    );
  }
  return (
    <>
      {notReviewed.length > 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('unchecked.title')}
          message={t('unchecked.message', { names: names(notReviewed) })}
        />
      )}
      {cleared.length > 0 && (
        <Banner
          icon="document-text-outline"
          title={t('noneKnown.title')}
          message={t(linked ? 'noneKnown.message' : 'noneKnown.messageMany', { names: names(cleared) })}
        >
          {linked && <SourceLinks links={sources.map(sourceLink)} />}
        </Banner>
      )}
    </>
  );
}
