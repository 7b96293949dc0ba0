import type { HistoryType } from '@household-care/core/sync';
import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { toast } from '@/components/ui';
import { useReplica } from './use-household';

/** Brings older months into the view, one for each `loadOlder` or all at once. */
export function useHistory(types: readonly HistoryType[]) {
  const replica = useReplica();
  const nextMonth = useSyncExternalStore(replica.subscribe, () => replica.nextOlderMonth(types));
  const { mutate, isPending } = useMutation({
    mutationFn: (month: string | undefined) => replica.loadHistory(types, month),
    onError: toast.error,
  });
  return {
    /** `YYYY-MM`. Only entries after this month are complete; undefined once everything is loaded. */
    nextMonth,
    loading: isPending,
    loadOlder: () => void (nextMonth && !isPending && mutate(nextMonth)),
    loadAll: () => mutate(undefined),
  };
}
