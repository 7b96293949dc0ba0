import type { AreaRoutes } from '../navigation/route-types';

export type IdentifyParams = {
  IdentifyPlant: undefined;
};

export const identifyRoutes: AreaRoutes<IdentifyParams> = {};
