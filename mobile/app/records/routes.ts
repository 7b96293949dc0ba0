import type { AreaRoutes } from '../navigation/route-types';

export type RecordsParams = Record<never, never>;

export const recordsRoutes: AreaRoutes<RecordsParams> = {};
