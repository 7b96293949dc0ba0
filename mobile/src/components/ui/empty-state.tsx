import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  art?: ReactNode;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** 1 when it is the whole screen. */
  level?: 1 | 2;
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, art, action, level = 2, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-5 self-center px-2 py-8">
      {art ?? (icon && <IconCircle name={icon} size={88} />)}
      <View className="w-full gap-2">
        <Text variant="title" level={level} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="inkQuiet" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
