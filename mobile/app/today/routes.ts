import type { AreaRoutes } from '../navigation/route-types';

export type TodayParams = {
  ComingUp: undefined;
};

export const todayRoutes: AreaRoutes<TodayParams> = {};
