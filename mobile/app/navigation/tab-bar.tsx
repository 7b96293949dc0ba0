import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import type { TabParams } from './route-types';

const icons = { Today: 'sunny', Members: 'paw', Lists: 'basket', Household: 'home' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View
      role="navigation"
      className="border-t border-hairline bg-panel"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const color = selected ? 'brandInk' : 'inkHint';
          const open = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={t(`tabs.${name}`)}
              onPress={open}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
            >
              <Icon name={selected ? icons[name] : `${icons[name]}-outline`} size={24} color={color} />
              {/* Four labels share one line, so like the system's own tab bars they barely scale. */}
              <Text variant="tab" color={color} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
