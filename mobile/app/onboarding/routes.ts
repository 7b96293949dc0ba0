import type { AreaRoutes } from '../navigation/route-types';
import { NewHouseholdScreen } from './new-household-screen';
import { OnboardingScreen } from './onboarding-screen';

export type OnboardingParams = {
  Onboarding: undefined;
  NewHousehold: undefined;
};

export const onboardingRoutes: AreaRoutes<OnboardingParams> = {
  Onboarding: { screen: OnboardingScreen, path: 'welcome', shown: 'without-household' },
  NewHousehold: { screen: NewHouseholdScreen, path: 'new-household', modal: true },
};
