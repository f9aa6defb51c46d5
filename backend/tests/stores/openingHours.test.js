import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEEKDAYS } from '@tablemoot/schemas/stores';
import { createStoreWithOwner } from '../support/community.js';
import { createPlayer } from '../support/players.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

const LISBON = { lat: 38.72, lng: -9.14 };
const TOKYO_HOME = { homeLat: 35.69, homeLng: 139.7 };
const LATE_HOURS = [['18:00', '02:00']];

/** The status that a viewer in Tokyo gets at `lisbonTime`, a wall-clock time in summer. */
async function getOpeningStatus(hours, lisbonTime) {
  const { path } = await createStoreWithOwner(backend, { ...LISBON, hours });
  const viewer = await createPlayer(backend, TOKYO_HOME);
  backend.clock.setNow(`${lisbonTime}:00+01:00`);
  const { isOpenNow, nextClosing, nextOpening } = (await viewer.get(path)).body;
  return { isOpenNow, nextChange: nextClosing ?? nextOpening };
}

test('is open on Saturday at 01:30 with Friday hours of 18:00 to 02:00', async () => {
  const status = await getOpeningStatus({ fri: LATE_HOURS }, '2027-05-08T01:30');

  assert.deepEqual(status, { isOpenNow: true, nextChange: { day: 'sat', time: '02:00' } });
});

test('stays open from Sunday into Monday', async () => {
  const status = await getOpeningStatus({ sun: LATE_HOURS }, '2027-05-10T01:30');

  assert.deepEqual(status, { isOpenNow: true, nextChange: { day: 'mon', time: '02:00' } });
});

test('is closed from the closing minute until the next opening', async () => {
  const status = await getOpeningStatus({ fri: LATE_HOURS }, '2027-05-08T02:00');

  assert.deepEqual(status, { isOpenNow: false, nextChange: { day: 'fri', time: '18:00' } });
});

test('is closed between the periods of a split day', async () => {
  const status = await getOpeningStatus({ fri: [['10:00', '13:00'], ...LATE_HOURS] }, '2027-05-07T14:00');

  assert.deepEqual(status, { isOpenNow: false, nextChange: { day: 'fri', time: '18:00' } });
});

test('never closes when every day lasts 24 hours', async () => {
  const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, [['00:00', '00:00']]]));

  assert.deepEqual(await getOpeningStatus(hours, '2027-05-07T14:00'), { isOpenNow: true, nextChange: null });
});

test('never opens without hours', async () => {
  assert.deepEqual(await getOpeningStatus({}, '2027-05-07T14:00'), { isOpenNow: false, nextChange: null });
});
