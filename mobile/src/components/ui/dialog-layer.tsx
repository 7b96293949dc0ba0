import { scrimOpacity } from '@household-care/core/theme';
import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useScheme } from '@/theme';
import { handToastDown, ToastHost } from './toast';

interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

const CoverContext = createContext<((covered: boolean) => void) | undefined>(undefined);

/**
 * When nested modals close together, iOS dismisses only the inner one and the app freezes under the
 * other. The outermost stays a modal, because an overlay would hide the share sheet.
 */
function OverParentDialog({ children }: { children: ReactNode }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * A scrim in the platform's own modal, which holds focus and screen readers inside it, returns focus
 * afterwards, and answers Escape and Android's back button. A dialog over another must be its child.
 */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  const scheme = useScheme();
  const [covered, setCovered] = useState(false);
  const coverParent = use(CoverContext);

  useEffect(() => {
    coverParent?.(true);
    return () => {
      coverParent?.(false);
      handToastDown();
    };
  }, [coverParent]);

  const content = (
    <GestureHandlerRootView>
      <View
        testID="scrim"
        className="absolute inset-0 bg-shade"
        style={{ opacity: scrimOpacity[scheme] }}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1 }}
        onAccessibilityEscape={onDismiss}
      >
        <CoverContext value={setCovered}>{children}</CoverContext>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </GestureHandlerRootView>
  );

  if (coverParent && Platform.OS === 'ios') return <OverParentDialog>{content}</OverParentDialog>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Browsers put a nested modal beside its parent, and Android over it.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
