import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Taps land while the keyboard is open, and a browser's keyboard can scroll it even if it holds only text. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.select({ web: 0 as const })}
      {...props}
    />
  );
}
