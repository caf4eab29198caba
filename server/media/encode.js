import { LIMITS } from '../../src/domain/limits.js';
import { HttpError } from '../http/errors.js';

const FORMATS = ['jpeg', 'png', 'webp'];

const notAnImage = () => new HttpError(400, 'bad_image', 'That file is not a JPEG, PNG or WebP image.');

/** An upright JPEG within the size limit, with no metadata such as where it was taken. */
export async function encodePhoto(upload) {
  // Loaded here, so that a server with no photos starts without it.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!FORMATS.includes(format)) throw notAnImage();
    if (width * height > LIMITS.uploadPixels) {
      throw new HttpError(413, 'too_large', `That image is over ${LIMITS.uploadPixels / 1e6} megapixels.`);
    }
    return await image
      .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch (error) {
    throw error instanceof HttpError ? error : notAnImage();
  }
}
