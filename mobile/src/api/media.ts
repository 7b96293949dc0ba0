import { z } from 'zod';
import { path, request, type Connection } from './client';

// A hotspot's sign-in page answers 200 too, and would be kept as the photo for good.
const jpegSchema = z
  .instanceof(ArrayBuffer)
  .transform((buffer) => new Uint8Array(buffer))
  .refine(([first, second]) => first === 0xff && second === 0xd8);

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
      request(connection, { url: path`/media/${photoId}`, params, responseType: 'arraybuffer' }, jpegSchema),
  };
}
