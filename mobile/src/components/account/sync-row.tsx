import { Row } from '@/components/ui';
import { useReplica } from '@/hooks/use-household';
import { useSyncSummary } from './use-sync-summary';

export function SyncRow({ onPress }: { onPress?: () => void }) {
  const { title, detail, icon, tone } = useSyncSummary(useReplica());
  return <Row {...{ title, icon, tone, onPress }} subtitle={detail} />;
}
