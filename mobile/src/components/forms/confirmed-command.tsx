import type { Command } from '@household-care/core/model';
import { useState } from 'react';
import { Button, ConfirmDialog, type IconName } from '@/components/ui';
import { useRunOrToast } from '@/hooks/use-run';

interface ConfirmedCommandProps {
  label: string;
  icon?: IconName;
  title: string;
  message?: string;
  command: Command;
  onDone: () => void;
}

/** A destructive button that asks first, because it reaches everyone and has no undo. */
export function ConfirmedCommand({
  label,
  icon = 'trash-outline',
  title,
  message,
  command,
  onDone,
}: ConfirmedCommandProps) {
  const run = useRunOrToast();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    setAsking(false);
    if (await run(command)) onDone();
  }

  return (
    <>
      <Button variant="danger-text" icon={icon} label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        open={asking}
        confirmLabel={label}
        onConfirm={() => void confirm()}
        onCancel={() => setAsking(false)}
        {...{ icon, title, message }}
      />
    </>
  );
}
