import { View } from 'react-native';
import { classes } from './classes';
import { Icon } from './icon';
import { RowContent, rowFrame, type RowContentProps } from './row';
import { Tappable } from './tappable';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
  /** Drops the side padding, for use outside a `Section`. */
  flush?: boolean;
}

/** The whole row is the switch. Its track is drawn, since a system switch inside would be a second control. */
export function SwitchRow({ value, onChange, disabled, flush, ...content }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={rowFrame(flush)}
    >
      <RowContent {...content} />
      <View
        className={classes(
          'h-8 w-[52px] justify-center rounded-full border-2',
          value ? 'items-end border-brand-ink bg-brand-ink px-0.5' : 'border-control-edge bg-well px-1.5',
          disabled && 'opacity-50',
        )}
      >
        <View
          className={classes(
            'items-center justify-center rounded-full',
            value ? 'h-6 w-6 bg-canvas' : 'h-4 w-4 bg-control-edge',
          )}
        >
          {value && <Icon name="checkmark" size={15} color="brandInk" />}
        </View>
      </View>
    </Tappable>
  );
}
