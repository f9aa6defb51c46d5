import { after, beforeEach } from 'node:test';
import { startTestBackend } from './startTestBackend.js';

/** A Monday, when London is on GMT. */
export const TEST_START_TIME = '2027-03-01T12:00:00Z';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** One backend for a test file. Tests share its database, and each starts with the clock at `TEST_START_TIME`. */
export async function useTestBackend(options) {
  const backend = await startTestBackend(options);
  beforeEach(() => backend.clock.setNow(TEST_START_TIME));
  after(() => backend.close());
  return backend;
}
