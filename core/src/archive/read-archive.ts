import CRC32 from 'crc-32';
import { mapKeys } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import { z } from 'zod';
import { CareError, recordDefinitions, type Change } from '../model';
import type { OnProgress } from '../replica';
import { assertValidValues, stampedRecordSchema } from '../sync';
import { ARCHIVE_FORMAT, MANIFEST, manifestSchema, MAX_ARCHIVE_BYTES, PHOTO_FILE } from './format';

const recordsSchema = z.array(stampedRecordSchema.pick({ type: true, id: true, values: true }));

const isZip = (bytes: Uint8Array) => strFromU8(bytes.subarray(0, 2)) === 'PK';

function unpack(bytes: Uint8Array) {
  let unpackedBytes = 0;
  const unzipped = unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_ARCHIVE_BYTES) throw new CareError('archiveTooLarge');
      return true;
    },
  });
  // Windows PowerShell packs paths with backslashes.
  const files = mapKeys(unzipped, (_, name) => String(name).replaceAll('\\', '/'));
  // Some browsers unpack a download, and packing it again puts everything inside a folder.
  const manifestName = Object.keys(files).find((name) => `/${name}`.endsWith(`/${MANIFEST}`));
  if (!manifestName) throw new CareError('archiveUnknown');
  const folder = manifestName.slice(0, -MANIFEST.length);
  return (name: string) => files[folder + name] ?? new Uint8Array();
}

async function read(bytes: Uint8Array, onProgress?: OnProgress) {
  const file = unpack(bytes);
  const header: unknown = JSON.parse(strFromU8(file(MANIFEST)));
  const format = z.object({ format: z.int() }).safeParse(header).data?.format;
  if (format === undefined) throw new CareError('archiveUnknown');
  if (format > ARCHIVE_FORMAT) throw new CareError('archiveFromNewerApp');
  const { householdId, meId, checksums } = manifestSchema.parse(header);

  const batches: Change[][] = [];
  const photos = new Map<string, Uint8Array>();
  const listed = Object.entries(checksums);
  for (const [position, [name, checksum]] of listed.entries()) {
    if (CRC32.buf(file(name)) !== checksum) throw new CareError('archiveDamaged');
    const [, photoId] = PHOTO_FILE.exec(name) ?? [];
    if (photoId) photos.set(photoId, file(name));
    else batches.push(recordsSchema.parse(JSON.parse(strFromU8(file(name)))));
    if (!photoId) batches.at(-1)?.forEach(assertValidValues);
    await onProgress?.((position + 1) / listed.length);
  }

  const records = batches.flat();
  const valuesOf = (type: string, id: string) =>
    records.find((record) => record.type === type && record.id === id)?.values;
  recordDefinitions.household.schema.parse(valuesOf('household', householdId));
  recordDefinitions.person.schema.parse(valuesOf('person', meId));
  return { meId, records, photos };
}

/** Checks the whole archive before anything is stored. Every refusal names its cause. */
export async function readArchive(bytes: Uint8Array, onProgress?: OnProgress) {
  if (bytes.length > MAX_ARCHIVE_BYTES) throw new CareError('archiveTooLarge');
  if (!isZip(bytes)) throw new CareError('archiveUnknown');
  return read(bytes, onProgress).catch((error: unknown) => {
    throw error instanceof CareError && error.code.startsWith('archive')
      ? error
      : new CareError('archiveDamaged');
  });
}

export type Archive = Awaited<ReturnType<typeof readArchive>>;
