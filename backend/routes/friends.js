import { friendsQuerySchema } from '@tablemoot/schemas/friends';
import {
  acceptFriendRequest,
  declineFriendRequest,
  getFriends,
  removeFriendship,
  requestFriendship,
} from '../services/friends.js';
import { parseIdParams } from './parseIdParams.js';

function parsePair(request) {
  return { userId: request.userId, otherUserId: parseIdParams(request).userId };
}

export function addFriendRoutes(router, context) {
  router.get('/friends', async (request, response) => {
    const query = friendsQuerySchema.parse(request.query);
    response.json(await getFriends(context, { ...query, userId: request.userId }));
  });

  router.post('/friends/:userId/request', async (request, response) => {
    response.json(await requestFriendship(context, parsePair(request)));
  });

  router.post('/friends/:userId/accept', async (request, response) => {
    response.json(await acceptFriendRequest(context, parsePair(request)));
  });

  router.post('/friends/:userId/decline', async (request, response) => {
    response.json(await declineFriendRequest(context, parsePair(request)));
  });

  router.delete('/friends/:userId', async (request, response) => {
    response.json(await removeFriendship(context, parsePair(request)));
  });
}
