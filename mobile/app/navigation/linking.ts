import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import type { StackParams } from './route-types';
import { stackRoutes } from './stack-routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/')],
  // The default gives up after 150 ms, which a busy start can take, and the invite would be lost.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A link to a detail opens over the tabs, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Members: 'members', Lists: 'lists', Household: 'household' } },
      ...Object.fromEntries(stackRoutes.map(([name, { path, parse }]) => [name, { path, parse }])),
    },
  },
};
