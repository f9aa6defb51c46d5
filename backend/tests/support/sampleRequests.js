import { randomUUID } from 'node:crypto';
import { createApiRouter } from '../../routes/index.js';
import { buildEvent, buildGroup, buildStore } from './community.js';
import { createPngImage } from './images.js';
import { LONDON } from './places.js';
import { buildProfile } from './players.js';
import { buildResults } from './results.js';
import { buildSession } from './sessions.js';

const PNG_IMAGE = await createPngImage();
const DATE_RANGE = { from: '2027-01-01', to: '2027-12-31' };
const PAGE = { limit: 30, cursor: '' };

/** Every route of the real router, as `METHOD /path`. */
export function listRoutes(backend) {
  return createApiRouter(backend.context)
    .stack.filter((layer) => layer.route)
    .flatMap(({ route }) => Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`));
}

/** Valid inputs by route: the query of a GET, otherwise the body. */
function buildInputs({ owner, member, store, group }) {
  const stats = { ...DATE_RANGE, gameName: 'Azul' };
  const session = buildSession({ groupId: null, storeId: null, description: 'Bring snacks', requiresApproval: true });
  const event = buildEvent(store, { entryCap: 500, description: 'Three rounds', gameName: 'Azul', gameType: 'board' });
  const groupFields = buildGroup({ description: 'Weekly', gameTypes: ['board'], gameNames: ['Azul'] });
  return {
    'POST /auth/request-code': { email: `${randomUUID()}@example.com` },
    'POST /auth/verify': { email: owner.email, code: '000000' },
    'POST /auth/refresh': { refreshToken: 'unknown' },
    'POST /auth/sign-out': { refreshToken: 'unknown' },
    'GET /handles/availability': { handle: 'free_handle' },
    'POST /me': buildProfile({ accountType: 'store', avatarUrl: null, bio: 'Hello', locationSharing: 'exact' }),
    'PATCH /me': { ...buildProfile({ accountType: 'store' }), notificationSettings: { messages: false } },
    'PUT /me/location': LONDON,
    'GET /places': { q: 'London', ...LONDON },
    'GET /games': { q: 'Azul' },
    'PUT /me/collection/:itemId': { name: 'Go', gameType: 'board', note: 'Old', minPlayers: 2, maxPlayers: 2 },
    'GET /map': { ...LONDON, radiusKm: 25, kinds: '', gameTypes: '', ...DATE_RANGE },
    'GET /discover': { kind: 'player', q: 'Owner', ...LONDON, radiusKm: 25 },
    'GET /friends': { q: 'Owner' },
    'GET /me/schedule': { view: 'upcoming' },
    'GET /me/stats': stats,
    'GET /me/stats/history': stats,
    'GET /me/stats/competitions': stats,
    'GET /users/:userId/head-to-head': stats,
    'POST /notifications/read': { ids: [randomUUID()] },
    'POST /reports': { targetKind: 'user', targetId: owner.id, reason: 'Spam', shouldBlock: false },
    'POST /conversations': { kind: 'direct', userId: owner.id },
    'POST /conversations/:conversationId/members': { userIds: [member.id] },
    'POST /sessions': { ...session, recurrence: { intervalWeeks: 1, occurrenceCount: 2 } },
    'PATCH /sessions/:sessionId': { ...session, scope: 'following' },
    'POST /sessions/:sessionId/cancel': { scope: 'single' },
    'POST /sessions/:sessionId/invitations': { groupId: group.id, scope: 'series' },
    'PUT /sessions/:sessionId/results': buildResults([owner, member], ['win', 'noShow']),
    'POST /sessions/:sessionId/results/confirm': { revision: 1 },
    'POST /sessions/:sessionId/results/dispute': { revision: 1, reason: 'I won' },
    'POST /stores': buildStore({ privatePhone: '020' }),
    'PATCH /stores/:storeId': buildStore(),
    'POST /events': event,
    'PATCH /events/:eventId': event,
    'POST /groups': groupFields,
    'PATCH /groups/:groupId': groupFields,
    'GET /groups/:groupId/members': { state: 'active' },
    'PATCH /events/:eventId/registrations/:userId': { state: 'checkedIn' },
    'PUT /events/:eventId/rounds/:roundNumber': { pairings: [{ playerAId: member.id, playerBId: null }] },
    'PUT /events/:eventId/matches/:matchId/result': { winsA: 2, winsB: 1, draws: 0 },
  };
}

const FILES_BY_ROUTE = {
  'POST /media': PNG_IMAGE,
  'POST /me/collection/import': 'objectname,own\nChess,1\n',
};

function buildParams(route, scene) {
  const names = [...route.matchAll(/:(\w+)/g)].map((match) => match[1]);
  const values = {
    // A user id below another resource names a participant in it.
    userId: names.length > 1 ? scene.member.id : scene.owner.id,
    sessionId: scene.session.id,
    seriesId: scene.session.seriesId,
    entityId: scene.session.id,
    storeId: scene.store.id,
    eventId: scene.event.id,
    groupId: scene.group.id,
    conversationId: scene.conversation.id,
    mediaId: scene.imageMessage.imageUrl.split('/').at(-1),
    roundNumber: 1,
  };
  return Object.fromEntries(names.map((name) => [name, values[name] ?? randomUUID()]));
}

/** A well-formed request to `route` about the entities of a safety scene. */
export function buildSampleRequest(route, scene) {
  const input = { ...(route.startsWith('GET') && PAGE), ...buildInputs(scene)[route] };
  return { route, params: buildParams(route, scene), input, file: FILES_BY_ROUTE[route] };
}

/** Sends `input` as the query of a GET, and otherwise as the body. */
export function sendSampleRequest(client, { route, params, input, file }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => params[name]);
  return file === undefined ? client[method.toLowerCase()](path, input) : client.upload(path, file);
}

/** A well-formed payload for a socket event, about the entities of a safety scene. */
export function buildSamplePayload(event, { conversation, message, event: competition }) {
  const conversationId = conversation.id;
  const payloadsByEvent = {
    'message:send': { conversationId, clientId: randomUUID(), text: 'Hello', imageUrl: null },
    'message:edit': { messageId: message.id, text: 'Edited' },
    'message:delete': { messageId: message.id },
    'message:read': { conversationId, sequence: 1 },
    'history:get': { conversationId, before: 10, after: 0 },
    'competition:watch': { eventId: competition.id },
  };
  return payloadsByEvent[event] ?? {};
}
