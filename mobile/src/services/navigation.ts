import { createNavigationContainerRef } from '@react-navigation/native';
import { switchHousehold } from '@/stores/households';

/** For navigating from outside a screen, as a tapped reminder does. */
export const navigationRef = createNavigationContainerRef<ReactNavigation.RootParamList>();

/** Back to Today, or to whatever stands in for it while no household is open. */
export function goHome() {
  const home = navigationRef.isReady() && navigationRef.getRootState()?.routeNames[0];
  if (home) navigationRef.resetRoot({ routes: [{ name: home }] });
}

export async function openHousehold(householdId: string) {
  await switchHousehold(householdId);
  goHome();
}
