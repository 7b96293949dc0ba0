import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { errorText, i18n } from '@/i18n';
import { usePalette } from '@/theme';
import { announce } from './announce';
import { toneIcons } from './badge';
import { Button } from './button';
import { IconCircle } from './icon';
import { Text } from './text';
import type { WashTone } from './tones';

interface ToastOptions {
  message?: string;
  tone?: WashTone;
  onUndo?: () => void;
  action?: { label: string; onPress: () => void };
}

type ToastContent = ToastOptions & { title: string };

const TAB_BAR_CLEARANCE = 84;

let showing: ToastShowParams | undefined;

export function toast(title: string, { onUndo, ...options }: ToastOptions = {}) {
  const action = onUndo ? { label: i18n.t('actions.undo'), onPress: onUndo } : options.action;
  showing = {
    type: 'card',
    props: { title, ...options, action } satisfies ToastContent,
    visibilityTime: action || options.tone === 'danger' ? 8000 : 4000,
    onHide: () => (showing = undefined),
  };
  Toast.show(showing);
  announce(title);
}

/** Takes whatever was thrown, or an error code. */
toast.error = (error: unknown) => toast(errorText(error), { tone: 'danger' });

/** Each dialog has its own host. When one closes, its toast and the Undo on it move to the host below. */
export function handToastDown() {
  if (showing) setTimeout(() => showing && Toast.show(showing));
}

function ToastCard({ title, message, tone = 'done', action }: ToastContent) {
  const { shade } = usePalette();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className="w-[92%] max-w-column flex-row flex-wrap items-center justify-end gap-x-3 rounded-card border border-hairline bg-overlay px-3 py-2"
      style={{ boxShadow: `0 6px 20px ${shade}29` }}
    >
      <IconCircle name={toneIcons[tone] ?? 'information-circle'} tone={tone} size={36} />
      <View className="min-h-11 shrink grow basis-28 justify-center">
        <Text variant="strong">{title}</Text>
        {message ? (
          <Text variant="small" color="inkQuiet">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          compact
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader or the Tab key would still find its Undo.
const config: ToastConfig = {
  card: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null),
  success: () => null,
};

export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position={position}
      topOffset={top + 12}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}
