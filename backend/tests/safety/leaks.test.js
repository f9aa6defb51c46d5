import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createLogger } from '../../adapters/logger.js';
import { SOCKET_EVENTS } from '../../sockets/events.js';
import { connectSocket, flushEvents } from '../support/chat.js';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { fileReport } from '../support/moderation.js';
import { createPlayer } from '../support/players.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { buildSamplePayload, buildSampleRequest, listRoutes, sendSampleRequest } from '../support/sampleRequests.js';
import { DAY_MS, useTestBackend } from '../support/useTestBackend.js';

const logLines = [];
const logger = createLogger({ level: 'trace', destination: { write: (line) => logLines.push(line) } });
const backend = await useTestBackend({ logger });

function findMarkers(data, markers) {
  const text = JSON.stringify(data);
  return Object.values(markers)
    .flat()
    .filter((marker) => text.includes(marker));
}

/** Causes notifications and pushes about the owner's private session: a change, a reminder and a cancellation. */
async function runSessionLifecycle({ owner, session }) {
  await requireSuccess(owner.patch(`/sessions/${session.id}`, { endLocal: '2027-03-04T23:00' }));
  await backend.advanceClock(2.5 * DAY_MS);
  await requireSuccess(owner.post(`/sessions/${session.id}/cancel`));
}

/** Calls every route but account deletion. Reads come first, because the writes change the client's role. */
async function collectResponses(client, scene) {
  const routes = listRoutes(backend).filter((route) => route !== 'DELETE /me');
  const reads = routes.filter((route) => route.startsWith('GET'));
  // Joining would entitle an invitee to the address, and a block would hide everything.
  const writes = routes.filter((route) => !route.startsWith('GET') && !/sessions.*(join|waitlist)|blocks/.test(route));
  const bodies = [];
  for (const route of [...reads, ...writes]) {
    const { body } = await sendSampleRequest(client, buildSampleRequest(route, scene));
    bodies.push(Buffer.isBuffer(body) ? String(body) : body);
  }
  return bodies;
}

/** Everything that `player` receives in responses, acks, socket events and pushes. */
async function collectReceivedData(player, scene) {
  const socket = await connectSocket(backend, player);
  const received = [];
  socket.onAny((event, payload) => received.push(payload));
  for (const event of Object.keys(SOCKET_EVENTS)) {
    received.push(await socket.emitWithAck(event, buildSamplePayload(event, scene)));
  }
  received.push(await collectResponses(player, scene));
  await flushEvents(socket);
  return [...received, backend.listPushes(player.id)];
}

const requestSeat = (player, { session }) => requireSuccess(player.post(`/sessions/${session.id}/join`));

async function takeSeat(player, scene) {
  await requestSeat(player, scene);
  await requireSuccess(scene.owner.post(`/sessions/${scene.session.id}/attendees/${player.id}/approve`));
}

const SETUPS_BY_ROLE = {
  'a stranger': () => {},
  'a requester': requestSeat,
  async 'an invitee'(player, { owner, session }) {
    await requireSuccess(owner.post(`/sessions/${session.id}/invitations`, { userIds: [player.id] }));
  },
  async 'a waitlisted player'(player, { owner, session }) {
    await requireSuccess(owner.patch(`/sessions/${session.id}`, { maxSeats: 2 }));
    await requireSuccess(player.post(`/sessions/${session.id}/waitlist`));
  },
  async 'an attendee who left'(player, scene) {
    await takeSeat(player, scene);
    await requireSuccess(player.post(`/sessions/${scene.session.id}/leave`));
  },
  async 'an attendee whom the host blocked'(player, scene) {
    await takeSeat(player, scene);
    await requireSuccess(scene.owner.put(`/blocks/${player.id}`));
  },
};

for (const [role, setUpRole] of Object.entries(SETUPS_BY_ROLE)) {
  test(`gives no private value to ${role}`, async () => {
    const scene = await createSafetyScene(backend);
    const player = await createPlayer(backend);
    const setupResponse = await setUpRole(player, scene);

    const received = await collectReceivedData(player, scene);

    assert.deepEqual(findMarkers([setupResponse, received], scene.markers), []);
  });
}

test('gives no private value to a signed-out caller', async () => {
  const scene = await createSafetyScene(backend);

  assert.deepEqual(findMarkers(await collectResponses(createHttpClient(backend), scene), scene.markers), []);
});

test('gives a going attendee the private place and no other private value', async () => {
  const scene = await createSafetyScene(backend);

  const received = await collectReceivedData(scene.member, scene);

  assert.deepEqual(findMarkers(received, scene.markers), scene.markers.privatePlace);
});

test('puts no private value in a notification or a push, even for a going attendee', async () => {
  const scene = await createSafetyScene(backend);

  await runSessionLifecycle(scene);

  const pushes = backend.listPushes(scene.member.id);
  const { items } = await requireSuccess(scene.member.get('/notifications'));
  assert.ok(['sessionChanged', 'reminder', 'sessionCancelled'].every((kind) => JSON.stringify(pushes).includes(kind)));
  assert.deepEqual(findMarkers([pushes, items], scene.markers), []);
});

test('shows a moderator no private value', async () => {
  const scene = await createSafetyScene(backend);
  const { owner, member, session, group, message, store, event } = scene;
  for (const [targetKind, target] of Object.entries({ user: owner, session, group, message, store, event })) {
    await fileReport(member, targetKind, target.id);
  }

  const rows = await backend.database.queryRows(sql`
    SELECT to_json(open_reports) FROM moderation.open_reports UNION ALL SELECT to_json(reports) FROM moderation.reports
    UNION ALL SELECT to_json(stores) FROM moderation.stores`);

  assert.deepEqual(findMarkers(rows, { ...scene.markers, reporter: member.id }), []);
});

test('logs no private value, even for a database error that carries the row', async (context) => {
  const scene = await createSafetyScene(backend);
  await collectResponses(scene.member, scene);
  await backend.database.execute(sql`ALTER TABLE sessions ADD CONSTRAINT refuse_updates CHECK (false) NOT VALID`);
  context.after(() => backend.database.execute(sql`ALTER TABLE sessions DROP CONSTRAINT refuse_updates`));

  await scene.owner.patch(`/sessions/${scene.session.id}`, { maxSeats: 5 });

  assert.match(logLines.at(-1), /refuse_updates/);
  assert.deepEqual(findMarkers(logLines, scene.markers), []);
});
