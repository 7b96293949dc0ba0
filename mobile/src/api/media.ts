import { z } from 'zod';
import { path, request, type Connection } from './client';

export function mediaApi(connection: Connection, household: string) {
  const params = { household };
  return {
    listStored: () => request(connection, { url: '/media', params }, z.array(z.string())),
    upload: (photoId: string, bytes: Uint8Array) =>
      request(
        connection,
        {
          method: 'PUT',
          url: path`/media/${photoId}`,
          params,
          data: bytes.slice().buffer,
          headers: { 'Content-Type': 'image/jpeg' },
        },
        z.unknown(),
      ),
    download: (photoId: string) =>
      request(
        connection,
        { url: path`/media/${photoId}`, params, responseType: 'arraybuffer' },
        z.instanceof(ArrayBuffer).transform((buffer) => new Uint8Array(buffer)),
      ),
  };
}
