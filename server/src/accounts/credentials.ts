import { z } from 'zod';

// Every message here is a key in the pages' `errors`.

/** Keyboards add stray spaces, and spell one accented letter in several ways. */
export const tidy = (typed: string) => typed.normalize('NFKC').trim();

const tidyUsername = (typed: string) => tidy(typed).replace(/\s+/g, ' ');

export const usernameKey = (typed: string) => tidyUsername(typed).toLowerCase();

const usernameSchema = z
  .string()
  .overwrite(tidyUsername)
  .min(1, 'usernameRequired')
  .max(60, 'usernameTooLong')
  .regex(/^[\p{L}\p{M}\p{N} .@_+'’-]*$/u, 'usernameCharacters');

const passwordSchema = z.string().overwrite(tidy).min(8, 'passwordTooShort').max(200, 'passwordTooLong');

export const credentialsSchema = z.object({ username: usernameSchema, password: passwordSchema });

export type Credentials = z.infer<typeof credentialsSchema>;
