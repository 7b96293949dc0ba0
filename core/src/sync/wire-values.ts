import { z } from 'zod';
import { STAMP_PATTERN } from './stamp';

// Otherwise a malformed body makes zod list an issue for every entry, and exhausts the server's memory.
export const STOP_AT_FIRST = { abort: true };

/** A record's type or the name of a field. */
export const CODE_NAME = /^[a-z]\w{0,39}$/;

export const codeNameSchema = z.string().regex(CODE_NAME, STOP_AT_FIRST);
export const stampSchema = z.string().regex(STAMP_PATTERN, STOP_AT_FIRST);
