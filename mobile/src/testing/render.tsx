import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Providers } from '@app/providers';

const Stack = createNativeStackNavigator();

function OnScreen({ children }: { children: ReactNode }) {
  return (
    <Providers>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
}

/** Renders on a screen of its own, under the app's real providers. */
export const renderScreen = (element: ReactElement) => renderAsync(element, { wrapper: OnScreen });
