import type { AreaRoutes } from '../navigation/route-types';

export type AccountParams = {
  SignIn: undefined;
  Join: { server?: string; token?: string } | undefined;
};

export const accountRoutes: AreaRoutes<AccountParams> = {};
