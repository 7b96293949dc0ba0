import { scrimOpacity } from '@household-care/core/theme';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useScheme } from '@/theme';
import { handToastDown, ToastHost } from './toast';

interface DialogLayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A scrim in the platform's own modal, which holds focus and screen readers inside it, returns focus
 * afterwards, and answers Escape and Android's back button. iOS stacks modals only when they are nested.
 */
export function DialogLayer({ label, onDismiss, children }: DialogLayerProps) {
  const scheme = useScheme();
  useEffect(() => handToastDown, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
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
          {children}
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </GestureHandlerRootView>
    </Modal>
  );
}
