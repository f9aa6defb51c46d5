import {
  collectionItemSchema,
  gamesQuerySchema,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
} from '@tablemoot/schemas/collection';
import { createUploadParser } from '../middleware/upload.js';
import { importCollection } from '../services/collection/importCollection.js';
import { getOwnCollection, removeCollectionItem, saveCollectionItem } from '../services/collection/items.js';
import { suggestGames } from '../services/collection/suggestions.js';
import { parseIdParams } from './parseIdParams.js';

export function addCollectionRoutes(router, context) {
  const parseUpload = createUploadParser(context, { maxBytes: MAX_IMPORT_BYTES });

  router.get('/games', async (request, response) => {
    const { q } = gamesQuerySchema.parse(request.query);
    response.json(await suggestGames(context, { userId: request.userId, q }));
  });

  router.get('/me/collection', async (request, response) => {
    response.json(await getOwnCollection(context, { userId: request.userId }));
  });

  router.post('/me/collection/import', parseUpload, async (request, response) => {
    const options = importOptionsSchema.parse(request.body);
    response.json(await importCollection(context, { ...options, userId: request.userId, data: request.file.buffer }));
  });

  router.put('/me/collection/:itemId', async (request, response) => {
    const { itemId } = parseIdParams(request);
    const item = collectionItemSchema.parse(request.body);
    response.json(await saveCollectionItem(context, { userId: request.userId, itemId, item }));
  });

  router.delete('/me/collection/:itemId', async (request, response) => {
    const { itemId } = parseIdParams(request);
    await removeCollectionItem(context, { userId: request.userId, itemId });
    response.status(204).end();
  });
}
