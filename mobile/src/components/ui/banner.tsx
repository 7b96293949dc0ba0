import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announce } from './announce';
import { toneIcons } from './badge';
import { classes } from './classes';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Tappable } from './tappable';
import { Text } from './text';
import { tones, type WashTone } from './tones';

interface BannerProps {
  title?: string;
  message?: string;
  tone?: WashTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Read aloud when it appears: for the result of something just done. */
  alert?: boolean;
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
  onDismiss,
  alert,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const { ink, wash } = tones[tone];

  useEffect(() => {
    if (alert) announce([title, message].filter(Boolean).join('. '));
  }, [alert, title, message]);

  return (
    <View
      role={alert ? 'alert' : undefined}
      className={classes('flex-row items-start gap-3 rounded-card p-3.5', wash)}
    >
      <Icon name={icon ?? toneIcons[tone] ?? 'information-circle-outline'} color={ink} />
      <View className="flex-1 gap-0.5">
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? (
          <Text variant="small" color={title ? 'inkQuiet' : 'ink'}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Tappable
            onPress={action.onPress}
            className="-mb-3 -mt-1 max-w-full justify-center self-start py-2.5"
          >
            <Text variant="strong" color={tone === 'neutral' ? 'brandInk' : ink} className="underline">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="inkQuiet"
          label={t('actions.dismiss')}
          onPress={onDismiss}
          className="-m-3 ml-0"
        />
      )}
    </View>
  );
}
