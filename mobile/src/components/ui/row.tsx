import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, IconCircle, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import type { Tone } from './tones';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon. `danger` also colours the title. */
  tone?: Tone;
  /** An avatar or picture instead of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

export const rowFrame = (flush?: boolean) =>
  classes('min-h-14 flex-row items-center gap-3 py-2.5', !flush && 'px-4');

export function RowContent({ title, subtitle, icon, tone, leading, trailing, children }: RowContentProps) {
  return (
    <>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      {/* The trailing part drops below the text when both do not fit. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-28 gap-0.5">
          <Text variant="strong" color={tone === 'danger' ? 'dangerInk' : 'ink'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="inkQuiet">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing && <View className="max-w-full">{trailing}</View>}
      </View>
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** A control of its own beside the row, never nested in it. */
  action?: ReactNode;
  chevron?: boolean;
  disabled?: boolean;
  /** Drops the side padding, for use outside a `Section`. */
  flush?: boolean;
}

export function Row({ onPress, action, chevron = !action, disabled, flush, ...content }: RowProps) {
  const frame = classes('flex-1', rowFrame(flush));
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} className={classes(frame, disabled && 'opacity-50')}>
          <RowContent {...content} />
          {chevron && <Icon name="chevron-forward" size={18} color="inkHint" />}
        </Tappable>
      ) : (
        <View className={frame}>
          <RowContent {...content} />
        </View>
      )}
      {action && <View className={classes('flex-row items-center', !flush && '-ml-2 pr-2')}>{action}</View>}
    </View>
  );
}

export function ValueRow({ label, value, flush }: { label: string; value: string; flush?: boolean }) {
  return (
    <View
      accessible
      className={classes('flex-row flex-wrap justify-between gap-x-4 gap-y-0.5', !flush && 'px-4 py-3')}
    >
      <Text color="inkQuiet">{label}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}
