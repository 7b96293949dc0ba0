import { z } from 'zod';
import { idSchema, instantSchema } from '../model';

export const ARCHIVE_FORMAT = 1;
/** Packed or unpacked, an archive is held in memory whole. */
export const MAX_ARCHIVE_BYTES = 500_000_000;

export const MANIFEST = 'manifest.json';
export const recordsFile = (part: number) => `records/${part}.json`;
export const photoFile = (photoId: string) => `photos/${photoId}.jpg`;
export const PHOTO_FILE = /^photos\/([\w:.-]+)\.jpg$/;

export const manifestSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  exportedAt: instantSchema,
  householdId: idSchema,
  /** The person who exported it, and who owns the imported copy. */
  meId: idSchema,
  /** CRC-32 by file name. The zip library does not check the zip's own. */
  checksums: z.record(z.string(), z.number()),
});

export type Manifest = z.infer<typeof manifestSchema>;
