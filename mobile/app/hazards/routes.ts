import type { AreaRoutes } from '../navigation/route-types';

export type HazardsParams = {
  CheckPlant: undefined;
  HazardOverview: undefined;
};

export const hazardsRoutes: AreaRoutes<HazardsParams> = {};
