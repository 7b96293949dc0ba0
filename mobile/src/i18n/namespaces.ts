import * as account from './account';
import * as away from './away';
import * as common from './common';
import * as hazards from './hazards';
import * as household from './household';
import * as identify from './identify';
import * as lists from './lists';
import * as members from './members';
import * as plan from './plan';
import * as records from './records';
import * as routines from './routines';
import * as safety from './safety';
import * as settings from './settings';
import * as today from './today';

export const namespaces = {
  common,
  today,
  plan,
  routines,
  members,
  hazards,
  safety,
  household,
  account,
  settings,
  records,
  lists,
  away,
  identify,
};

export type Namespace = keyof typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in Namespace]: (typeof namespaces)[Name]['en'] };
  }
}
