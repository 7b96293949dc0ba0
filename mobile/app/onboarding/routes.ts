import type { AreaRoutes } from '../navigation/route-types';

export type OnboardingParams = {
  Onboarding: undefined;
};

export const onboardingRoutes: AreaRoutes<OnboardingParams> = {};
