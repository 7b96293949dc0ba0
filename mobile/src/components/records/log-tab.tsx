import type { Entity } from '@household-care/core/model';
import { isSitter } from '@household-care/core/plan';
import { memberLog } from '@household-care/core/records';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, EmptyState, listContentStyle } from '@/components/ui';
import { useHistory } from '@/hooks/use-history';
import { useView } from '@/hooks/use-household';
import type { LogDraft } from './log-entry-sheet';
import { LogRow } from './log-row';

const LOG_HISTORY = ['attempt', 'logEntry'] as const;
const OFFERED = {
  animal: ['note', 'symptom', 'weight', 'vet-visit'],
  plant: ['note', 'watering', 'repot', 'symptom'],
  sitter: ['note'],
} as const;

export function LogTab({ member, onEdit }: { member: Entity<'member'>; onEdit: (draft: LogDraft) => void }) {
  const { t } = useTranslation(['records', 'household']);
  const view = useView();
  const { nextMonth, loadOlder, loading } = useHistory(LOG_HISTORY);
  const lines = useMemo(() => memberLog(view, member.id, nextMonth), [view, member.id, nextMonth]);
  return (
    <FlashList
      data={lines}
      keyExtractor={({ kind, record }) => kind + record.id}
      contentContainerStyle={listContentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="flex-row flex-wrap gap-x-2 pb-1">
          {OFFERED[isSitter(view) ? 'sitter' : member.identity.kind].map((type) => (
            <Chip
              key={type}
              icon="add"
              label={t(`log.types.${type}`)}
              onPress={() => onEdit({ memberId: member.id, type })}
            />
          ))}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="book-outline" title={t('household:feed.empty')} message={t('log.emptyHelp')} />
      }
      ListFooterComponent={
        nextMonth ? (
          <Button variant="text" label={t('household:feed.older')} busy={loading} onPress={loadOlder} />
        ) : null
      }
      renderItem={({ item }) => <LogRow flush view={view} line={item} onEdit={onEdit} />}
    />
  );
}
