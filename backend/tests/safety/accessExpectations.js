// What each kind of caller gets for the sample request of a route, which concerns the owner of a safety scene.
// The stranger has no relation to the owner, and the owner has blocked the blocked caller.

function expectForAll(status) {
  return { signedOut: status, stranger: status, blocked: status, suspended: status };
}

function expectForActive(stranger, blocked = stranger) {
  return { signedOut: 401, stranger, blocked, suspended: 403 };
}

const PUBLIC = expectForAll(200);
const ANY_USER = expectForActive(200);
const UNLESS_BLOCKED = expectForActive(200, 404);
const OWNER_ONLY = expectForActive(403, 404);
const ORGANISER_ONLY = expectForActive(403);
const MEMBERS_ONLY = expectForActive(404);

export const ROUTE_EXPECTATIONS = {
  'GET /health': PUBLIC,
  'GET /about': PUBLIC,
  'POST /auth/request-code': expectForAll(204),
  'POST /auth/verify': expectForAll(400),
  'POST /auth/refresh': expectForAll(401),
  'POST /auth/sign-out': expectForAll(204),
  'GET /links/sessions/:entityId': PUBLIC,
  'GET /links/events/:entityId': PUBLIC,
  'GET /links/stores/:entityId': PUBLIC,
  'GET /links/groups/:entityId': PUBLIC,
  'GET /links/users/:entityId': PUBLIC,
  'GET /media/:mediaId': { ...MEMBERS_ONLY, signedOut: 404 },

  'GET /me/export': { ...ANY_USER, suspended: 200 },
  'DELETE /me': { ...expectForAll(204), signedOut: 401 },
  'GET /handles/availability': ANY_USER,
  'POST /me': expectForActive(201),
  'GET /me': ANY_USER,
  'PATCH /me': ANY_USER,
  'PUT /me/location': expectForActive(204),
  'POST /media': expectForActive(201),
  'GET /places': ANY_USER,
  'GET /map': ANY_USER,
  'GET /discover': ANY_USER,
  'GET /games': ANY_USER,
  'GET /me/collection': ANY_USER,
  'POST /me/collection/import': ANY_USER,
  'PUT /me/collection/:itemId': ANY_USER,
  'DELETE /me/collection/:itemId': expectForActive(204),
  'GET /me/communities': ANY_USER,
  'GET /me/matches': ANY_USER,
  'GET /me/pending-results': ANY_USER,
  'GET /me/schedule': ANY_USER,
  'GET /me/stats': ANY_USER,
  'GET /me/stats/history': ANY_USER,
  'GET /me/stats/competitions': ANY_USER,
  'GET /notifications': ANY_USER,
  'GET /notifications/sync': ANY_USER,
  'POST /notifications/read': ANY_USER,

  'GET /users/:userId': UNLESS_BLOCKED,
  'GET /users/:userId/collection': UNLESS_BLOCKED,
  'GET /users/:userId/head-to-head': UNLESS_BLOCKED,
  'GET /friends': ANY_USER,
  'POST /friends/:userId/request': UNLESS_BLOCKED,
  'POST /friends/:userId/accept': expectForActive(409, 404),
  'POST /friends/:userId/decline': UNLESS_BLOCKED,
  'DELETE /friends/:userId': UNLESS_BLOCKED,
  'GET /blocks': ANY_USER,
  'PUT /blocks/:userId': expectForActive(204),
  'DELETE /blocks/:userId': expectForActive(204),
  'POST /reports': expectForActive(201),

  'GET /conversations': ANY_USER,
  'POST /conversations': UNLESS_BLOCKED,
  'GET /conversations/:conversationId': MEMBERS_ONLY,
  'GET /conversations/:conversationId/members': MEMBERS_ONLY,
  'POST /conversations/:conversationId/members': MEMBERS_ONLY,
  'POST /conversations/:conversationId/leave': MEMBERS_ONLY,
  'PUT /conversations/:conversationId/mute': MEMBERS_ONLY,
  'DELETE /conversations/:conversationId/mute': MEMBERS_ONLY,

  'POST /sessions': expectForActive(201),
  'GET /sessions/:sessionId': UNLESS_BLOCKED,
  'GET /series/:seriesId/sessions': UNLESS_BLOCKED,
  'GET /sessions/:sessionId/games': OWNER_ONLY,
  'PATCH /sessions/:sessionId': OWNER_ONLY,
  'POST /sessions/:sessionId/cancel': OWNER_ONLY,
  'POST /sessions/:sessionId/join': UNLESS_BLOCKED,
  'POST /sessions/:sessionId/waitlist': UNLESS_BLOCKED,
  'POST /sessions/:sessionId/leave': UNLESS_BLOCKED,
  'POST /sessions/:sessionId/invitations': OWNER_ONLY,
  'POST /sessions/:sessionId/attendees/:userId/approve': OWNER_ONLY,
  'DELETE /sessions/:sessionId/attendees/:userId': OWNER_ONLY,
  'PUT /sessions/:sessionId/results': OWNER_ONLY,
  'POST /sessions/:sessionId/results/confirm': OWNER_ONLY,
  'POST /sessions/:sessionId/results/dispute': OWNER_ONLY,

  'POST /stores': expectForActive(403),
  'GET /stores/:storeId': UNLESS_BLOCKED,
  'PATCH /stores/:storeId': OWNER_ONLY,
  'PUT /stores/:storeId/follow': UNLESS_BLOCKED,
  'DELETE /stores/:storeId/follow': UNLESS_BLOCKED,

  'POST /events': OWNER_ONLY,
  'GET /events/:eventId': UNLESS_BLOCKED,
  'PATCH /events/:eventId': OWNER_ONLY,
  'POST /events/:eventId/cancel': OWNER_ONLY,
  'PUT /events/:eventId/registration': UNLESS_BLOCKED,
  'DELETE /events/:eventId/registration': UNLESS_BLOCKED,
  'POST /events/:eventId/waitlist': UNLESS_BLOCKED,
  'GET /events/:eventId/registrations': UNLESS_BLOCKED,
  'DELETE /events/:eventId/registrations/:userId': OWNER_ONLY,

  'GET /events/:eventId/competition': UNLESS_BLOCKED,
  'GET /events/:eventId/roster': OWNER_ONLY,
  'GET /events/:eventId/rounds': UNLESS_BLOCKED,
  'GET /events/:eventId/standings': UNLESS_BLOCKED,
  'PATCH /events/:eventId/registrations/:userId': OWNER_ONLY,
  'POST /events/:eventId/check-in': OWNER_ONLY,
  'PUT /events/:eventId/rounds/:roundNumber': OWNER_ONLY,
  'DELETE /events/:eventId/rounds/:roundNumber': OWNER_ONLY,
  'PUT /events/:eventId/matches/:matchId/result': OWNER_ONLY,
  'DELETE /events/:eventId/matches/:matchId/result': OWNER_ONLY,
  'POST /events/:eventId/finish': OWNER_ONLY,

  // A group belongs to its members, so a block with an organiser does not hide it.
  'POST /groups': expectForActive(201),
  'GET /groups/:groupId': ANY_USER,
  'PATCH /groups/:groupId': ORGANISER_ONLY,
  'DELETE /groups/:groupId': ORGANISER_ONLY,
  'POST /groups/:groupId/join': ANY_USER,
  'POST /groups/:groupId/leave': ANY_USER,
  'GET /groups/:groupId/members': ANY_USER,
  'POST /groups/:groupId/requests/approve': ORGANISER_ONLY,
  'POST /groups/:groupId/members/:userId/approve': ORGANISER_ONLY,
  'POST /groups/:groupId/members/:userId/promote': ORGANISER_ONLY,
  'DELETE /groups/:groupId/members/:userId': ORGANISER_ONLY,
};

/** Each value is the `error` of the handshake or of the ack, or null for success. */
function expectErrors(stranger, blocked = stranger) {
  return { signedOut: 'unauthenticated', stranger, blocked, suspended: 'account_suspended' };
}

export const SOCKET_EXPECTATIONS = {
  'message:send': expectErrors('not_available'),
  'message:edit': expectErrors('not_available'),
  'message:delete': expectErrors('not_available'),
  'message:read': expectErrors('not_available'),
  'history:get': expectErrors('not_available'),
  'push:register': expectErrors(null),
  'competition:watch': expectErrors(null, 'not_available'),
};
