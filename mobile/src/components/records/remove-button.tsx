import type { Command } from '@household-care/core/model';
import { useState } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { useRunOrToast } from '@/hooks/use-run';

interface RemoveButtonProps {
  label: string;
  question: string;
  command: Command;
  onRemoved: () => void;
}

/** Asks first, because a removal reaches everyone and has no undo. */
export function RemoveButton({ label, question, command, onRemoved }: RemoveButtonProps) {
  const run = useRunOrToast();
  const [asking, setAsking] = useState(false);
  async function confirm() {
    setAsking(false);
    if (await run(command)) onRemoved();
  }
  return (
    <>
      <Button variant="danger-text" icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        title={question}
        confirmLabel={label}
        onCancel={() => setAsking(false)}
        onConfirm={() => void confirm()}
      />
    </>
  );
}
