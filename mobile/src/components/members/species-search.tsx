import {
  allAnimals,
  findSpecies,
  speciesName,
  warmCatalog,
  type SearchResult,
  type SpeciesMatch,
} from '@household-care/core/catalog';
import { checkNewMember } from '@household-care/core/members';
import type { MemberKind } from '@household-care/core/model';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Verdict } from '@/components/hazards/verdict';
import { Banner, Button, Field, IconButton, Row, Section } from '@/components/ui';
import { useView } from '@/hooks/use-household';
import { SpeciesPicture } from './species-picture';

const FIRST_RESULTS = 8;
const MAX_QUERY_LENGTH = 200;

function search(query: string, language: string, kind: MemberKind): SearchResult {
  if (query) return findSpecies(query, language, kind);
  const listed = kind === 'animal' ? allAnimals() : [];
  return {
    matches: listed.map((species) => ({ species, matchedName: speciesName(species, language) })),
    ambiguous: false,
  };
}

interface ResultProps {
  match: SpeciesMatch;
  exceptMemberId?: string;
  onPress: () => void;
}

function Result({ match: { species, matchedName }, exceptMemberId, onPress }: ResultProps) {
  const { t, i18n } = useTranslation('members');
  const name = speciesName(species, i18n.language);
  const input = { id: exceptMemberId, kind: species.kind, speciesId: species.id, name };
  const check = checkNewMember(useView(), input);
  const shown = [name, species.scientificName].some(
    (each) => each.toLowerCase() === matchedName.toLowerCase(),
  );
  return (
    <Row
      leading={<SpeciesPicture species={species} size={48} />}
      title={name}
      subtitle={
        shown
          ? species.scientificName
          : `${species.scientificName} · ${t('search.alsoCalled', { name: matchedName })}`
      }
      onPress={onPress}
    >
      <Verdict check={check} />
    </Row>
  );
}

interface SpeciesSearchProps {
  kind: MemberKind;
  /** The member whose species is being changed, who is no hazard to itself. */
  exceptMemberId?: string;
  onPick: (match: SpeciesMatch) => void;
  onUnlisted?: (typed: string) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

export function SpeciesSearch({ kind, exceptMemberId, onPick, onUnlisted, children }: SpeciesSearchProps) {
  const { t, i18n } = useTranslation(['members', 'hazards', 'common']);
  const [typed, setTyped] = useState('');
  const [expandedFor, setExpandedFor] = useState<string>();
  const query = typed.trim();
  const { matches, ambiguous } = search(query, i18n.language, kind);
  const shown = expandedFor === query ? matches : matches.slice(0, FIRST_RESULTS);

  useEffect(() => {
    const timer = setTimeout(warmCatalog);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Field
        hideLabel
        icon="search"
        label={t(`search.label.${kind}`)}
        placeholder={t(`search.placeholder.${kind}`)}
        value={typed}
        onChange={setTyped}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          typed ? (
            <IconButton
              icon="close-circle"
              color="inkHint"
              label={t('common:actions.clear')}
              onPress={() => setTyped('')}
            />
          ) : null
        }
      />
      {!query && children}
      {ambiguous && <Banner tone="moderate" message={t('search.ambiguous')} />}
      {shown.length > 0 && (
        <Section>
          {shown.map((match) => (
            <Result key={match.species.id} {...{ match, exceptMemberId }} onPress={() => onPick(match)} />
          ))}
        </Section>
      )}
      {shown.length < matches.length && (
        <Button
          compact
          variant="text"
          label={t('search.showMore', { count: matches.length - shown.length })}
          onPress={() => setExpandedFor(query)}
        />
      )}
      {query !== '' && matches.length === 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('hazards:unlisted.title')}
          message={t('search.noMatch')}
        />
      )}
      {onUnlisted && (
        <Section>
          <Row
            icon="help"
            tone="neutral"
            title={t('search.unlisted')}
            subtitle={t('search.unlistedNote')}
            onPress={() => onUnlisted(query)}
          />
        </Section>
      )}
    </>
  );
}
