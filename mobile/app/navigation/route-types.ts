import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from '../account/routes';
import type { AwayParams } from '../away/routes';
import type { HazardsParams } from '../hazards/routes';
import type { HouseholdParams } from '../household/routes';
import type { IdentifyParams } from '../identify/routes';
import type { ListsParams } from '../lists/routes';
import type { MembersParams } from '../members/routes';
import type { OnboardingParams } from '../onboarding/routes';
import type { RecordsParams } from '../records/routes';
import type { RoutinesParams } from '../routines/routes';
import type { SafetyParams } from '../safety/routes';
import type { SettingsParams } from '../settings/routes';
import type { TodayParams } from '../today/routes';

export type TabParams = { Today: undefined; Members: undefined; Lists: undefined; Household: undefined };

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AwayParams &
  HazardsParams &
  HouseholdParams &
  IdentifyParams &
  ListsParams &
  MembersParams &
  OnboardingParams &
  RecordsParams &
  RoutinesParams &
  SafetyParams &
  SettingsParams &
  TodayParams;

export type RouteName = keyof StackParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;

export interface Route<Name extends RouteName> {
  screen: ComponentType<ScreenProps<Name>>;
  /** Its web address. Params that the path does not name go in the query, and arrive as text. */
  path: string;
  parse?: Record<string, (text: string) => unknown>;
  /** Editors rise from below. */
  modal?: boolean;
  /** A route needs a household unless it says otherwise. */
  shown?: 'without-household' | 'always';
}

export type AreaRoutes<Params> = { [Name in keyof Params & RouteName]?: Route<Name> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
