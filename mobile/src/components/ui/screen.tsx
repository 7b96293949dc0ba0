import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollArea } from './scroll-area';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Off for a list or pager, which then fills the column and pads itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The `contentContainerStyle` that gives a FlashList a screen's gutters. */
export const listContentStyle = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 32 };

/** A scrolling column with a screen's gutters, also for each page of a `Pager`. */
export function ScreenBody({ children }: { children?: ReactNode }) {
  return (
    <ScrollArea className="flex-1" contentContainerClassName="grow">
      <View className="w-full max-w-column grow gap-4 self-center px-5 pb-8 pt-2">{children}</View>
    </ScrollArea>
  );
}

export function Screen({ header, footer, scroll = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        {header && <View className="w-full max-w-column self-center">{header}</View>}
        {scroll ? (
          <ScreenBody>{children}</ScreenBody>
        ) : (
          <View className="w-full max-w-column flex-1 self-center">{children}</View>
        )}
        {footer && <View className="w-full max-w-column gap-2 self-center px-5 pb-4 pt-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
