import { verdictLines, type MemberCheck } from '@household-care/core/hazards';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, classes } from '@/components/ui';
import { useNames } from './use-names';

/** Whom a species affects in this home, at a glance. */
export function VerdictBadges({ check, centered }: { check: MemberCheck; centered?: boolean }) {
  const { t } = useTranslation('hazards');
  const list = useNames();
  const lines = verdictLines(check);
  // For a new animal, a roll call of every harmless plant would bury the warnings.
  const isPlant = check.subject.identity.kind === 'plant';
  const cleared = isPlant ? check.noneKnown.flatMap(({ residents }) => residents) : [];
  const unchecked = isPlant ? check.notReviewed : [];
  if (lines.length + cleared.length + unchecked.length === 0) return null;

  return (
    <View className={classes('max-w-full flex-row flex-wrap gap-1.5 pt-1', centered && 'justify-center')}>
      {lines.map(({ direction, severity, confirmed, others }) => (
        <Badge
          key={`${direction} ${severity} ${confirmed}`}
          tone={severity}
          label={t(`verdict.${direction}`, {
            level: t(`verdict.${confirmed ? 'confirmed' : 'possible'}.${severity}`),
            names: list(others, direction === 'harms' ? 3 : 1),
          })}
        />
      ))}
      {unchecked.length > 0 && (
        <Badge outline="dashed" icon="help" label={t('verdict.notReviewed', { names: list(unchecked, 3) })} />
      )}
      {cleared.length > 0 && <Badge label={t('verdict.noneKnown', { names: list(cleared, 3) })} />}
    </View>
  );
}
