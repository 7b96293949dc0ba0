import type { AreaRoutes } from '../navigation/route-types';

export type SafetyParams = {
  Safety: undefined;
};

export const safetyRoutes: AreaRoutes<SafetyParams> = {};
