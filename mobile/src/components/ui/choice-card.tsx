import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Icon, IconCircle, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  art?: ReactNode;
  /** Leave out for a card that moves straight on. */
  selected?: boolean;
  onPress: () => void;
}

export function ChoiceCard({ title, description, icon, art, selected, onPress }: ChoiceCardProps) {
  const movesOn = selected === undefined;
  return (
    <Tappable
      role={movesOn ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        'min-h-24 flex-row items-center gap-4 rounded-tile border-control p-4',
        selected ? 'border-brand-ink bg-brand-wash' : 'border-hairline bg-panel',
      )}
    >
      {art ?? (icon && <IconCircle name={icon} size={52} />)}
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{title}</Text>
        {description ? (
          <Text variant="small" color="inkQuiet">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={movesOn ? 'chevron-forward' : selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={movesOn ? 20 : 24}
        color={selected ? 'brandInk' : 'controlEdge'}
      />
    </Tappable>
  );
}
