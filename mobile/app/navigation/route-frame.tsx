import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Names the route on screen, which is how the screen tour knows that it arrived. */
export const routeFrame = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <View testID={`route-${route.name}`} className="flex-1">
    {children}
  </View>
);
