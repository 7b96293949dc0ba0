import { createStore, del, get, keys, set } from 'idb-keyval';
import type { photoFiles as phoneFiles } from './photo-files';

const photos = createStore('household-care-photos', 'photos');
const keyOf = (householdId: string, photoId = '') => `${householdId}/${photoId}`;

export const photoFiles: typeof phoneFiles = {
  async list(householdId) {
    const folder = keyOf(householdId);
    return (await keys<string>(photos)).flatMap((key) =>
      key.startsWith(folder) ? key.slice(folder.length) : [],
    );
  },
  read: (householdId, photoId) => get<Uint8Array>(keyOf(householdId, photoId), photos),
  async uri(householdId, photoId) {
    const bytes = await photoFiles.read(householdId, photoId);
    return bytes && URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'image/jpeg' }));
  },
  // A view would be stored with the whole buffer behind it.
  write: (householdId, photoId, bytes) => set(keyOf(householdId, photoId), bytes.slice(), photos),
  remove: (householdId, photoId) => del(keyOf(householdId, photoId), photos),
  async removeHousehold(householdId) {
    for (const photoId of await photoFiles.list(householdId)) await photoFiles.remove(householdId, photoId);
  },
};
