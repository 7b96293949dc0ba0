import type { AreaRoutes } from '../navigation/route-types';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsRoutes: AreaRoutes<SettingsParams> = {};
