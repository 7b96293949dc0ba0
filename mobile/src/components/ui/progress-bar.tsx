import { View } from 'react-native';
import { usePalette, type ColorToken } from '@/theme';

interface ProgressBarProps {
  value: number;
  max: number;
  label: string;
  color?: ColorToken;
  height?: number;
}

export function ProgressBar({ value, max, label, color = 'brandInk', height = 6 }: ProgressBarProps) {
  const palette = usePalette();
  const percent = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="overflow-hidden rounded-full bg-hairline"
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: palette[color] }}
      />
    </View>
  );
}
