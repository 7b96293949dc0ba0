import type { AreaRoutes } from '../navigation/route-types';

export type AwayParams = {
  AwayPlans: undefined;
  Handoff: { planId: string };
};

export const awayRoutes: AreaRoutes<AwayParams> = {};
