import { z } from 'zod';
import { idSchema, instantSchema } from '../model';
import { inviteSchema } from '../sync';

// The backend's answers that the hub has no part in.

export const OAUTH_CLIENT_ID = 'household-care';

/** A held pull is answered after at most this long. */
export const MAX_WAIT_SECONDS = 30;

export const PHOTO_LIMITS = { bytes: 5_000_000, pixelsPerSide: 8192 };

export const accountSchema = z.object({
  id: idSchema,
  username: z.string(),
});

export const deviceSessionSchema = z.object({
  id: idSchema,
  label: z.string().nullable(),
  createdAt: instantSchema,
  /** To the nearest hour. */
  lastUsedAt: instantSchema,
  current: z.boolean(),
});

/** The only time that an invite's token and link are given out. */
export const createdInviteSchema = inviteSchema.extend({ token: z.string(), url: z.string() });
