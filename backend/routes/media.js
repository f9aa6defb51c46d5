import { MAX_IMAGE_BYTES } from '@tablemoot/schemas/common';
import { getBearerToken } from '../middleware/authentication.js';
import { createUploadParser } from '../middleware/upload.js';
import { getImage, storeImage } from '../services/media.js';
import { parseIdParams } from './parseIdParams.js';

export function addMediaDownloadRoutes(router, context) {
  router.get('/media/:mediaId', async (request, response) => {
    const { mediaId } = parseIdParams(request);
    const image = await getImage(context, { mediaId, accessToken: getBearerToken(request) });
    response.set('Cache-Control', 'private, max-age=86400, immutable').type(image.contentType).send(image.data);
  });
}

export function addMediaUploadRoutes(router, context) {
  router.post('/media', createUploadParser(context, { maxBytes: MAX_IMAGE_BYTES }), async (request, response) => {
    response.status(201).json(await storeImage(context, { ownerId: request.userId, data: request.file.buffer }));
  });
}
