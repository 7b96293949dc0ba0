import type { AreaRoutes } from '../navigation/route-types';
import { SafetyScreen } from './safety-screen';

export type SafetyParams = {
  Safety: undefined;
};

export const safetyRoutes: AreaRoutes<SafetyParams> = {
  Safety: { screen: SafetyScreen, path: 'safety' },
};
