import sharp from 'sharp';
import { requireSuccess } from './httpClient.js';

export function createPngImage() {
  return sharp({ create: { width: 4, height: 4, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

/** Resolves to the image's URL path. */
export async function uploadImage(player) {
  const { url } = await requireSuccess(player.upload('/media', await createPngImage()));
  return url;
}
