import { MAX_PICTURE_PIXELS } from '@household-care/core/identify';
import { BackendError } from '@household-care/core/sync';
import sharp from 'sharp';

const MAX_EDGE = 1024;

/** Checked before the decoder sees a byte, since it would also open SVG, TIFF and more. */
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

function refuse(): never {
  throw new BackendError('not-a-picture');
}

/** Gives a small, upright JPEG with no metadata. The pixel count comes from the header, before decoding. */
export async function normalizePicture(file: Buffer): Promise<Buffer> {
  if (!JPEG_PNG_OR_WEBP.test(file.toString('latin1', 0, 12))) refuse();
  const { width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(refuse);
  if (width * height > MAX_PICTURE_PIXELS) throw new BackendError('too-many-pixels');
  return sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(refuse);
}
