import { useState } from 'react';
import { FieldTrigger, type TriggerProps } from './field-trigger';
import { PickerSheet, type PickerProps } from './picker-sheet';

export function PickerField<Value>({
  options,
  value,
  onChange,
  ...trigger
}: TriggerProps & PickerProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <FieldTrigger
        {...trigger}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        {...{ open, options, value, onChange }}
        title={trigger.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
