import { View } from 'react-native';
import { classes } from './classes';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import type { Option } from './option';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface ChipProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Leave out for a chip that acts instead of selecting. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, role, ...props }: ChipProps) {
  const ink = selected ? 'onBrand' : props.disabled ? 'inkHint' : 'ink';
  return (
    <Tappable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={role === 'button' ? undefined : selected}
      className="max-w-full justify-center"
      {...props}
    >
      <View
        className={classes(
          'flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5 py-[9px]',
          selected ? 'border-brand-solid bg-brand-solid' : 'border-control-edge',
        )}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} className="shrink">
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

type ChipGroupProps<Value> = FieldFrameProps & { options: readonly Option<Value>[] } & (
    | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
    | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
  );

export function ChipGroup<Value>(props: ChipGroupProps<Value>) {
  const isSelected = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);
  const choose = (value: Value) => {
    if (!props.multiple) props.onChange(value);
    else if (isSelected(value)) props.onChange(props.value.filter((other) => other !== value));
    else props.onChange([...props.value, value]);
  };

  return (
    <FieldFrame {...props}>
      <View
        role={props.multiple ? 'group' : 'radiogroup'}
        aria-label={props.label}
        className="flex-row flex-wrap gap-x-2 gap-y-0.5"
      >
        {props.options.map(({ value, label, icon, description }) => (
          <Chip
            key={String(value)}
            role={props.multiple ? 'checkbox' : 'radio'}
            aria-label={description}
            label={label}
            icon={icon}
            selected={isSelected(value)}
            onPress={() => choose(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
