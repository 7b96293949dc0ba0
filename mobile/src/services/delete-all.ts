import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAccount } from '@/api/account';
import { forgetHousehold, useHouseholds } from '@/stores/households';
import { forgetSession, useSessions } from '@/stores/sessions';
import { removeExportedArchive } from './archive-file';
import { begunSignIn } from './begun-sign-in';
import { photoFiles } from './photo-files';
import { queryClient } from './query-client';
import { storage } from './storage';

/** The servers go first: if one cannot be reached, the device keeps what it needs to try again. */
export async function deleteAllData() {
  for (const session of useSessions.getState().sessions) {
    await deleteAccount(session);
    await forgetSession(session.server);
  }
  for (const replica of useHouseholds.getState().replicas) await forgetHousehold(replica);
  await photoFiles.removeAll();
  removeExportedArchive();
  await begunSignIn.forget();
  await storage.removeMany([...(await storage.keys())]);
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  useHouseholds.setState({ openFailure: undefined });
  queryClient.removeQueries();
}
