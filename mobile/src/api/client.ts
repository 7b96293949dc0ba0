import { BackendError, errorFromAnswer } from '@household-care/core/sync';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

export interface Connection {
  server: string;
  token?: string;
}

const http = create({ timeout: 45_000 });

/** Every failure is a `BackendError`. An answer that does not fit `schema` is not our backend's. */
export async function request<Answer>(
  { server, token }: Connection,
  config: AxiosRequestConfig,
  schema: z.ZodType<Answer>,
): Promise<Answer> {
  const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
  const { data } = await http
    .request<unknown>({ ...config, baseURL: server, headers })
    .catch((error: unknown) => {
      throw isAxiosError(error) ? errorFromAnswer(error.response?.status, error.response?.data) : error;
    });
  const answer = schema.safeParse(data);
  if (!answer.success) throw new BackendError('unreachable');
  return answer.data;
}

/** Builds a path whose parts stay parts, whatever they hold. */
export const path = (pieces: TemplateStringsArray, ...parts: string[]) =>
  String.raw({ raw: pieces }, ...parts.map(encodeURIComponent));
