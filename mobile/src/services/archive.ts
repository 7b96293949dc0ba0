import {
  exportArchive,
  importArchive,
  MAX_ARCHIVE_BYTES,
  readArchive,
  type OnProgress,
} from '@household-care/core/archive';
import { CareError } from '@household-care/core/model';
import type { Replica } from '@household-care/core/replica';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { addHousehold } from '@/stores/households';
import { offerArchive, readPickedFile } from './archive-file';
import { device } from './device';
import { photoFiles } from './photo-files';
import { loadPhotoBytes } from './photo-transfer';

export async function exportHousehold(replica: Replica, onProgress: OnProgress) {
  const loadPhoto = (photoId: string) => loadPhotoBytes(replica, photoId);
  const { parts, missingPhotos } = await exportArchive(replica, {
    now: new Date().toISOString(),
    loadPhoto,
    onProgress,
  });
  await offerArchive(parts);
  return { missingPhotos };
}

export async function importHousehold(picked: DocumentPickerAsset, onProgress: OnProgress) {
  if ((picked.size ?? 0) > MAX_ARCHIVE_BYTES) throw new CareError('archiveTooLarge');
  const archive = await readArchive(await readPickedFile(picked), onProgress);
  const householdId = device.newId();
  try {
    for (const [photoId, bytes] of archive.photos) await photoFiles.write(householdId, photoId, bytes);
    return await addHousehold(() => importArchive(device, archive, householdId));
  } catch {
    await photoFiles.removeHousehold(householdId);
    throw new CareError('saveFailed');
  }
}
