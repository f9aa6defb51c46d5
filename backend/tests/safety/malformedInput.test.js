import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_RATE_LIMITS } from '../../config/rateLimits.js';
import { SOCKET_EVENTS } from '../../sockets/events.js';
import { createSafetyScene } from '../support/safetyScene.js';
import { buildSamplePayload, buildSampleRequest, listRoutes, sendSampleRequest } from '../support/sampleRequests.js';
import { useTestBackend } from '../support/useTestBackend.js';

const SEED = Number(process.env.FUZZ_SEED ?? 6);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 8);

// A rate limit would refuse most of the input before it is parsed.
const RATE_LIMITS = Object.keys(DEFAULT_RATE_LIMITS).map((name) => `${name}=1000000`);
const backend = await useTestBackend({ environment: { RATE_LIMITS: RATE_LIMITS.join() } });

// These routes refuse everything until the scene's session and event have started.
const STARTED_ROUTE_PATTERN = /results|rounds|finish/;

const EDGE_NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53 - 1, 1e308, 5e-324];
const EDGE_STRINGS = ['', ' ', '\0', 'a\0b', '\uD800', '%', '\\', "'; --", '__proto__', 'NaN', 'ﷺ'.repeat(80)];
const EDGE_DATES = ['0000-01-01', '2027-02-30', '2999-12-31T23:59', '1900-01-01T00:00', '2027-03-28T01:30'];
const EDGE_VALUES = [...EDGE_NUMBERS, ...EDGE_STRINGS, ...EDGE_DATES, 'x'.repeat(5000), null, undefined, [], {}];

const scalarArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 5 },
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.uuid(),
);
const cursorArbitrary = fc
  .array(fc.oneof(scalarArbitrary, fc.uuid()), { minLength: 1, maxLength: 3 })
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));
const valueArbitrary = fc.oneof({ arbitrary: scalarArbitrary, weight: 5 }, fc.jsonValue({ maxDepth: 2 }));
const pathSegmentArbitrary = fc.constantFrom('%00', '%FF', '%', 'null', '-1', '1e99', '0'.repeat(36), 'x'.repeat(500));

/** The key path of every value inside `value`, and the empty path of `value` itself. */
function listKeyPaths(value) {
  const entries = value && typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listKeyPaths(child).map((path) => [key, ...path]))];
}

function replaceValue(target, [key, ...keyPath], value) {
  return key === undefined
    ? value
    : Object.assign(structuredClone(target), { [key]: replaceValue(target[key], keyPath, value) });
}

/** One arbitrary for each value in `input`. The other values stay valid, so that the request gets past them. */
function listCorruptions(input) {
  return listKeyPaths(input).map((keyPath) =>
    (keyPath[0] === 'cursor' ? cursorArbitrary : valueArbitrary).map((value) => replaceValue(input, keyPath, value)),
  );
}

/** Repeats a parameter for an array, which is how a query string gives a server a non-string. */
function toQuery(input) {
  const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
  return Object.entries(input ?? {})
    .slice(0, 20)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, toText(item)]));
}

function listRequestArbitraries(request) {
  const encodeInput = request.route.startsWith('GET') ? toQuery : (input) => input;
  const inputs = listCorruptions(request.input).map((arbitrary) => arbitrary.map(encodeInput));
  const changes = [
    ...Object.keys(request.params).map((name) =>
      pathSegmentArbitrary.map((segment) => ({ params: { ...request.params, [name]: segment } })),
    ),
    ...inputs.map((input) => fc.record({ input })),
    ...(request.file ? [fc.record({ file: fc.oneof(fc.uint8Array(), scalarArbitrary.map(String)) })] : []),
  ];
  return changes.map((arbitrary) => arbitrary.map((change) => ({ ...request, ...change })));
}

async function assertForAll(arbitraries, check) {
  for (const [index, arbitrary] of arbitraries.entries()) {
    await fc.assert(fc.asyncProperty(arbitrary, check), { seed: SEED + index, numRuns: RUNS_PER_FIELD });
  }
}

for (const route of listRoutes(backend)) {
  test(`answers malformed input to ${route} without a server error`, async () => {
    const scene = await createSafetyScene(backend);
    if (STARTED_ROUTE_PATTERN.test(route)) {
      backend.clock.setNow(scene.event.startAt);
    }

    await assertForAll(listRequestArbitraries(buildSampleRequest(route, scene)), async (request) => {
      assert.ok((await sendSampleRequest(scene.owner, request)).status < 500);
    });
  });
}

for (const event of Object.keys(SOCKET_EVENTS)) {
  test(`acknowledges a malformed ${event} payload without a server error`, async () => {
    const scene = await createSafetyScene(backend);

    await assertForAll(listCorruptions(buildSamplePayload(event, scene)), async (payload) => {
      assert.notEqual((await scene.ownerSocket.emitWithAck(event, payload)).error, 'server_error');
    });
  });
}
