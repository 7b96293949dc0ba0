import type { Command } from '@household-care/core/model';
import { useCallback } from 'react';
import { toast } from '@/components/ui';
import { useReplica } from './use-household';

/** Resolves with the saved changes once they are on disk, and throws a `CareError` otherwise. For forms. */
export function useRun() {
  const replica = useReplica();
  return useCallback((command: Command) => replica.run(command), [replica]);
}

/** For buttons: a failure becomes a toast, and the result is then undefined. */
export function useRunOrToast() {
  const run = useRun();
  return useCallback(
    (command: Command) => run(command).catch((error: unknown) => void toast.error(error)),
    [run],
  );
}
