import { Platform, Pressable, type PressableProps } from 'react-native';
import { classes } from './classes';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: a role, a 44-point target, a pressed state and the keyboard. */
export function Tappable({ role = 'button', onPress, disabled, className, ...props }: TappableProps) {
  // react-native-web presses only buttons with Space.
  const keyboard: object | false = Platform.OS === 'web' &&
    role !== 'button' &&
    role !== 'link' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        if (!event.repeat) onPress();
      },
    };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'active:opacity-70',
        !className?.includes('min-h-') && 'min-h-11',
        'min-w-11',
        className,
      )}
      {...keyboard}
      {...props}
    />
  );
}
