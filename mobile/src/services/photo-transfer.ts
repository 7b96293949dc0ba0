import { isSitter } from '@household-care/core/plan';
import { addPhoto } from '@household-care/core/records';
import type { Replica } from '@household-care/core/replica';
import { base64 } from '@scure/base';
import { useQuery } from '@tanstack/react-query';
import { mediaApi } from '@/api/media';
import { useSnapshotOf } from '@/hooks/use-household';
import { findSession, useSessions, type Session } from '@/stores/sessions';
import { device } from './device';
import type { CapturedPhoto } from './photo-capture';
import { photoFiles } from './photo-files';

const RETRY_MS = 20_000;

/** The file goes first, so no record ever names a picture that was not saved. */
export async function savePhoto(replica: Replica, memberId: string, photo: CapturedPhoto) {
  const photoId = device.newId();
  await photoFiles.write(replica.householdId, photoId, base64.decode(photo.base64));
  await replica.run(addPhoto(memberId, photoId));
}

/** From this device, or else from the server, after which it stays here. Undefined if neither has it now. */
export async function loadPhotoBytes({ householdId, snapshot }: Replica, photoId: string) {
  const stored = await photoFiles.read(householdId, photoId);
  const session = findSession(useSessions.getState().sessions, snapshot.status.link);
  if (stored || !session) return stored;
  const downloaded = await mediaApi(session, householdId)
    .download(photoId)
    .catch(() => undefined);
  if (downloaded) await photoFiles.write(householdId, photoId, downloaded);
  return downloaded;
}

/** The queue is whatever is here and not on the server, which also covers an import and a restored server. */
export async function uploadPhotos({ householdId, view }: Replica, session: Session) {
  const here = (await photoFiles.list(householdId)).filter((id) => view.get('photo', id)?.deletedAt === null);
  if (here.length === 0 || isSitter(view)) return;
  const media = mediaApi(session, householdId);
  const stored = new Set(await media.listStored());
  for (const photoId of here.filter((id) => !stored.has(id))) {
    const bytes = await photoFiles.read(householdId, photoId);
    if (bytes) await media.upload(photoId, bytes);
  }
}

/** A picture can follow only once its record has synced. */
export function usePhotoUploads(replica: Replica, session: Session) {
  const { view, status } = useSnapshotOf(replica);
  useQuery({
    queryKey: ['photo-uploads', replica.householdId, view?.allWithDeleted('photo').length],
    queryFn: () => uploadPhotos(replica, session).then(() => null),
    enabled: status.state === 'synced' && status.failure === null,
    staleTime: RETRY_MS,
    retry: true,
    retryDelay: RETRY_MS,
    gcTime: 0,
  });
}

async function removeUnwantedPhotos({ householdId, snapshot: { view, status } }: Replica) {
  if (status.closure) return photoFiles.removeHousehold(householdId);
  if (!view) return;
  for (const photoId of await photoFiles.list(householdId)) {
    const photo = view.get('photo', photoId);
    // A file with no record is one being saved, unless this is a sitter whose handoff has narrowed.
    if (photo ? photo.deletedAt : isSitter(view)) await photoFiles.remove(householdId, photoId);
  }
}

export function usePhotoCleanup(replica: Replica) {
  const { view, status } = useSnapshotOf(replica);
  const counts = [view?.all('photo').length, view?.allWithDeleted('photo').length];
  useQuery({
    queryKey: ['photo-cleanup', replica.householdId, status.closure?.code, ...counts],
    queryFn: () => removeUnwantedPhotos(replica).then(() => null),
    gcTime: 0,
  });
}
