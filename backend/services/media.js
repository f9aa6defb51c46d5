import sharp from 'sharp';
import { requireAvailable, ValidationError } from '../errors.js';
import { findOwnedMedia, findVisibleMedia, insertMedia } from '../models/media.js';
import { assertNotSuspended, authenticateAccessToken } from './auth/tokens.js';

const MAX_MEGAPIXELS = 25;
const MAX_STORED_DIMENSION = 2048;

// Only these decoders ever see an upload; sharp would otherwise parse SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });

/** Re-encoding applies the EXIF orientation and drops all metadata, GPS included. */
async function reencodeImage(data) {
  try {
    return await sharp(data, { limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .rotate()
      .resize(MAX_STORED_DIMENSION, MAX_STORED_DIMENSION, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new ValidationError({ file: `Choose a JPEG or PNG photo of up to ${MAX_MEGAPIXELS} megapixels` });
  }
}

export async function storeImage({ database, clock }, { ownerId, data }) {
  const image = await reencodeImage(data);
  const contentType = `image/${image.info.format}`;
  const { url } = await insertMedia(database, { ownerId, contentType, data: image.data, now: clock.getNow() });
  return { url };
}

export async function getImage(context, { mediaId, accessToken }) {
  const viewer = accessToken ? await authenticateAccessToken(context, accessToken) : null;
  assertNotSuspended(viewer?.userStatus);
  return requireAvailable(await findVisibleMedia(context.database, { mediaId, viewerId: viewer?.userId ?? null }));
}

/** Returns the id in `url`. Refuses another user's upload, which attaching it would disclose. */
export async function resolveOwnedMediaId(database, { url, ownerId, fieldName }) {
  const media = await findOwnedMedia(database, { mediaId: url.split('/').at(-1), ownerId });
  if (!media) {
    throw new ValidationError({ [fieldName]: 'Choose the photo again' });
  }
  return media.id;
}
