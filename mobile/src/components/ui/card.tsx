import { View, type ViewProps } from 'react-native';
import { classes } from './classes';
import { Tappable } from './tappable';
import { tones, type WashTone } from './tones';

interface CardProps extends ViewProps {
  tone?: WashTone;
  /** No padding or gap, for rows and pictures that reach the edge. */
  flush?: boolean;
  onPress?: () => void;
}

export function Card({ tone, flush, onPress, className, ...props }: CardProps) {
  const frame = classes(
    'rounded-card',
    tone ? tones[tone].wash : 'border border-hairline bg-panel',
    flush ? 'overflow-hidden' : 'gap-3 p-4',
    className,
  );
  return onPress ? (
    <Tappable onPress={onPress} className={frame} {...props} />
  ) : (
    <View className={frame} {...props} />
  );
}
