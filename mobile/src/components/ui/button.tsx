import { ActivityIndicator, View } from 'react-native';
import { usePalette, type ColorToken } from '@/theme';
import { classes } from './classes';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const variants = {
  solid: { ink: 'onBrand', frame: 'border-transparent bg-brand-solid' },
  outline: { ink: 'brandInk', frame: 'border-brand-ink' },
  text: { ink: 'brandInk', frame: 'border-transparent' },
  danger: { ink: 'onDanger', frame: 'border-transparent bg-danger-solid' },
  'danger-text': { ink: 'dangerInk', frame: 'border-transparent' },
} satisfies Record<string, { ink: ColorToken; frame: string }>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  /** Keeps its size, shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'solid',
  icon,
  compact,
  busy = false,
  disabled,
  onPress,
  className,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const bare = variant.endsWith('text');
  const ink = disabled ? 'inkHint' : variants[variant].ink;
  const frame = disabled && !bare ? 'border-transparent bg-well' : variants[variant].frame;

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={classes(
        'max-w-full items-center justify-center rounded-full border-control py-2',
        compact ? 'min-h-11' : 'min-h-[50px]',
        bare ? 'px-3' : compact ? 'px-4' : 'px-6',
        frame,
        className,
      )}
      {...props}
    >
      <View className={classes('max-w-full flex-row items-center gap-2', busy && 'opacity-0')}>
        {icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
        <Text variant={compact ? 'action' : 'heading'} color={ink} className="shrink text-center">
          {label}
        </Text>
      </View>
      {busy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={palette[ink]} />
        </View>
      )}
    </Tappable>
  );
}
