import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette, type ColorToken } from '@/theme';
import { classes } from './classes';
import { tones, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the text or control around it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorToken;
}) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

export function IconCircle({
  name,
  tone = 'brand',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={classes('items-center justify-center rounded-full', tones[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={tones[tone].ink} />
    </View>
  );
}
