import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { de } from './messages/de';
import { en } from './messages/en';
import { es } from './messages/es';

const messages = { en, es, de };

const languageSchema = z.enum(['en', 'es', 'de']);

export const appearanceSchema = z.object({
  lang: z.string().max(40).optional().catch(undefined),
  theme: z.enum(['light', 'dark']).optional().catch(undefined),
});

/** The app's language and theme where it passed them, otherwise the browser's. */
export function appearanceOf(request: FastifyRequest) {
  const { lang, theme } = appearanceSchema.catch({}).parse(request.query);
  const wanted = `${lang ?? ''},${request.headers['accept-language'] ?? ''}`.split(',');
  const language =
    wanted.map((tag) => languageSchema.safeParse(tag.trim().slice(0, 2).toLowerCase()).data).find(Boolean) ??
    'en';
  return { language, theme, text: messages[language], host: request.host };
}

export type Appearance = ReturnType<typeof appearanceOf>;
