import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from './announce';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** The label is still read aloud. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export const fieldBox = (error?: string, focused?: boolean) =>
  classes(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-field border-control px-3.5',
    focused ? 'bg-panel' : 'bg-well',
    error ? 'border-danger-ink' : focused ? 'border-brand-ink' : 'border-control-edge',
  );

export function FieldError({ error, id }: { error?: string; id?: string }) {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  if (!error) return null;
  return (
    <View id={id} role="alert" className="flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={17} color="dangerInk" />
      <Text variant="small" color="dangerInk" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** The label above an input, and the hint or error below it. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  className,
  focused,
  messageId,
  children,
}: FieldFrameProps & { focused?: boolean; messageId?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className={classes('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="label" color={focused && !error ? 'brandInk' : 'inkQuiet'}>
          {label}
          {optional && <Text variant="small" color="inkHint">{` (${t('optional')})`}</Text>}
        </Text>
      )}
      {children}
      <FieldError id={messageId} error={error} />
      {hint && !error ? (
        <Text id={messageId} variant="small" color="inkHint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
