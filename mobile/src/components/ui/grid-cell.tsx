import { View } from 'react-native';
import { classes } from './classes';
import { Tappable } from './tappable';
import { Text } from './text';

interface GridCellProps {
  text: string;
  label?: string;
  columns: number;
  chosen: boolean;
  outlined?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** One day, month, hour or minute in the date and time sheets. */
export function GridCell({ text, label, columns, chosen, outlined, disabled, onPress }: GridCellProps) {
  return (
    <View style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}>
      <Tappable
        role="radio"
        aria-checked={chosen}
        aria-label={label ?? text}
        disabled={disabled}
        onPress={onPress}
        className={classes(
          'items-center justify-center rounded-chip border-control',
          chosen && 'bg-brand-solid',
          outlined && !chosen ? 'border-brand-ink' : 'border-transparent',
        )}
      >
        <Text
          variant={chosen || outlined ? 'strong' : 'body'}
          color={chosen ? 'onBrand' : disabled ? 'controlEdge' : 'ink'}
          maxFontSizeMultiplier={1.5}
          className="text-center"
        >
          {text}
        </Text>
      </Tappable>
    </View>
  );
}
