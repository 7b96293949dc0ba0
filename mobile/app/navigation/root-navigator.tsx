import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { navigationRef } from '@/services/navigation';
import { useScheme } from '@/theme';
import { navigationThemes } from '@/theme/navigation-theme';
import { linking } from './linking';
import { routeFrame } from './route-frame';
import type { StackParams } from './route-types';
import { stackRoutes } from './stack-routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

const screenOptions = {
  headerShown: false,
  // A browser would take a covered screen out of the layout, where its list measures no rows and so draws them all.
  presentation: Platform.select({ web: 'transparentModal' as const }),
};

export function RootNavigator({ hasHousehold }: { hasHousehold: boolean }) {
  const { t } = useTranslation();
  const theme = navigationThemes[useScheme()];
  const routes = stackRoutes.filter(
    ([, { shown }]) => shown === 'always' || hasHousehold !== (shown === 'without-household'),
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={routeFrame}>
        {hasHousehold && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {routes.map(([name, { screen, modal }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            // Not a native modal, which on iOS would cover the toasts.
            options={modal ? { animation: 'slide_from_bottom', gestureEnabled: false } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
