import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog } from './confirm-dialog';

/** Asks before a screen with unsaved input is left. Render `dialog`, and call `leave` after a save. */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove(dirty, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  const discard = () => {
    setHeld(undefined);
    if (held) navigation.dispatch(held);
  };

  return {
    dialog: <DiscardDialog open={Boolean(held)} onConfirm={discard} onCancel={() => setHeld(undefined)} />,
    leave(navigate: () => void = navigation.goBack) {
      saved.current = true;
      navigate();
    },
  };
}
