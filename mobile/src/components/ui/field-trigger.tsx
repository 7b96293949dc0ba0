import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { fieldBox, FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export interface TriggerProps extends FieldFrameProps {
  placeholder?: string;
  disabled?: boolean;
}

/** Looks like a field and opens a sheet. */
export function FieldTrigger({
  text,
  icon,
  placeholder,
  disabled,
  onPress,
  ...frame
}: TriggerProps & { text?: string; icon: IconName; onPress: () => void }) {
  const { t } = useTranslation();
  const messageId = useId();
  const shown = text ?? placeholder ?? t('choose');
  return (
    <FieldFrame {...frame} messageId={messageId}>
      <Tappable
        aria-label={`${frame.label}: ${shown}`}
        aria-haspopup="dialog"
        aria-describedby={frame.error || frame.hint ? messageId : undefined}
        disabled={disabled}
        className={fieldBox(frame.error)}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text variant="input" color={text && !disabled ? 'ink' : 'inkHint'} className="flex-1 py-3">
          {shown}
        </Text>
        <Icon name={disabled ? 'lock-closed-outline' : icon} color="inkHint" />
      </Tappable>
    </FieldFrame>
  );
}
