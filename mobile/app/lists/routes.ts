import type { AreaRoutes } from '../navigation/route-types';

export type ListsParams = Record<never, never>;

export const listsRoutes: AreaRoutes<ListsParams> = {};
