import { createHash, randomBytes } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

/** Enough for random tokens and codes, which cannot be guessed. Passwords use argon2id. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('hex');

/** 128 bits, in groups of four that can be copied onto paper. */
export const randomRecoveryCode = () =>
  randomBytes(16)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');

/** Forgives case, spacing and the letters that handwriting confuses with 0 and 1. */
export const hashRecoveryCode = (typed: string) =>
  hashToken(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
