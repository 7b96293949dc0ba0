import type { AreaRoutes } from '../navigation/route-types';

export type HouseholdParams = {
  Activity: undefined;
};

export const householdRoutes: AreaRoutes<HouseholdParams> = {};
