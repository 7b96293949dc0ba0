import { accountRoutes } from '../account/routes';
import { awayRoutes } from '../away/routes';
import { hazardsRoutes } from '../hazards/routes';
import { householdRoutes } from '../household/routes';
import { identifyRoutes } from '../identify/routes';
import { listsRoutes } from '../lists/routes';
import { membersRoutes } from '../members/routes';
import { onboardingRoutes } from '../onboarding/routes';
import { recordsRoutes } from '../records/routes';
import { routinesRoutes } from '../routines/routes';
import { safetyRoutes } from '../safety/routes';
import { settingsRoutes } from '../settings/routes';
import { todayRoutes } from '../today/routes';
import type { Route, RouteName } from './route-types';

const routesByName = {
  ...onboardingRoutes,
  ...accountRoutes,
  ...awayRoutes,
  ...hazardsRoutes,
  ...householdRoutes,
  ...identifyRoutes,
  ...listsRoutes,
  ...membersRoutes,
  ...recordsRoutes,
  ...routinesRoutes,
  ...safetyRoutes,
  ...settingsRoutes,
  ...todayRoutes,
};

/** Onboarding comes first, so it opens when there is no household. Each area has checked its own types. */
export const stackRoutes = Object.entries(routesByName) as [RouteName, Route<RouteName>][];
