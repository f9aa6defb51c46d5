import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SOCKET_EVENTS } from '../../sockets/events.js';
import { connectSocket } from '../support/chat.js';
import { markSuspended } from '../support/community.js';
import { createHttpClient, requireSuccess } from '../support/httpClient.js';
import { createPlayers } from '../support/players.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { buildSamplePayload, buildSampleRequest, listRoutes, sendSampleRequest } from '../support/sampleRequests.js';
import { TEST_START_TIME, useTestBackend } from '../support/useTestBackend.js';
import { ROUTE_EXPECTATIONS, SOCKET_EXPECTATIONS } from './accessExpectations.js';

const backend = await useTestBackend();
backend.clock.setNow(TEST_START_TIME);
const scene = await createSafetyScene(backend);

/** Resolves to the outcome of `call(caller)` for a new caller of each kind. `beforeSuspension(caller)` is optional. */
async function collectOutcomes(call, { beforeSuspension } = {}) {
  const [stranger, blocked, suspended] = await createPlayers(backend, 3);
  await requireSuccess(scene.owner.put(`/blocks/${blocked.id}`));
  await beforeSuspension?.(suspended);
  await markSuspended(backend, suspended);
  return {
    signedOut: await call({ ...createHttpClient(backend), getAccessToken: () => null }),
    stranger: await call(stranger),
    blocked: await call(blocked),
    suspended: await call(suspended),
  };
}

test('has an expectation for every route, and for no other', () => {
  assert.deepEqual(listRoutes(backend).toSorted(), Object.keys(ROUTE_EXPECTATIONS).toSorted());
});

test('has an expectation for every socket event, and for no other', () => {
  assert.deepEqual(Object.keys(SOCKET_EVENTS).toSorted(), Object.keys(SOCKET_EXPECTATIONS).toSorted());
});

for (const route of listRoutes(backend)) {
  test(`gives each kind of caller the expected status for ${route}`, async () => {
    const getStatus = async (caller) => (await sendSampleRequest(caller, buildSampleRequest(route, scene))).status;

    assert.deepEqual(await collectOutcomes(getStatus), ROUTE_EXPECTATIONS[route]);
  });
}

test('gives account_suspended as the reason of every 403 to a suspended user', async () => {
  const [suspended] = await createPlayers(backend, 1);
  await markSuspended(backend, suspended);
  const errors = new Set();

  for (const route of listRoutes(backend).filter((name) => ROUTE_EXPECTATIONS[name]?.suspended === 403)) {
    errors.add((await sendSampleRequest(suspended, buildSampleRequest(route, scene))).body.error);
  }

  assert.deepEqual([...errors], ['account_suspended']);
});

for (const event of Object.keys(SOCKET_EVENTS)) {
  test(`gives each kind of caller the expected ack for ${event}`, async () => {
    // The suspended caller connects first, so that the event is what gets refused and not the handshake.
    const beforeSuspension = async (caller) => Object.assign(caller, { socket: await connectSocket(backend, caller) });
    async function getError(caller) {
      try {
        const socket = caller.socket ?? (await connectSocket(backend, caller));
        return (await socket.emitWithAck(event, buildSamplePayload(event, scene))).error ?? null;
      } catch (handshakeError) {
        return handshakeError.data.error;
      }
    }

    assert.deepEqual(await collectOutcomes(getError, { beforeSuspension }), SOCKET_EXPECTATIONS[event]);
  });
}
