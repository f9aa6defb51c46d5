import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendReminders } from '../../jobs/sendReminders.js';
import { createEventWithEntrants } from '../support/community.js';
import { requireSuccess } from '../support/httpClient.js';
import { syncNotifications } from '../support/notifications.js';
import { createPlayer } from '../support/players.js';
import { createSessionWithGuests } from '../support/sessions.js';
import { useTestBackend } from '../support/useTestBackend.js';

const backend = await useTestBackend();

// The default session starts at 2027-03-04T19:00Z.
const DAY_BEFORE = '2027-03-03T19:00:00.000Z';
const HOUR_BEFORE = '2027-03-04T18:00:00.000Z';

async function runJobAt(...instants) {
  for (const instant of instants) {
    backend.clock.setNow(instant);
    await sendReminders(backend.context);
  }
}

function listSentReminders(player) {
  const notifications = backend.listPushes(player.id).map((push) => push.payload);
  return notifications.filter((notification) => notification.kind === 'reminder');
}

async function createSessionWithGuest() {
  const { guests, ...fixture } = await createSessionWithGuests(backend, { guestCount: 1 });
  return { ...fixture, guest: guests[0] };
}

test('sends no reminder more than 24 hours before the start', async () => {
  const { guest } = await createSessionWithGuest();

  await runJobAt('2027-03-03T18:58:00Z');

  assert.deepEqual(listSentReminders(guest), []);
});

test('sends the 24-hour and 1-hour reminders once each', async () => {
  const { guest } = await createSessionWithGuest();

  await runJobAt(DAY_BEFORE, DAY_BEFORE, HOUR_BEFORE, HOUR_BEFORE);

  assert.deepEqual(
    listSentReminders(guest).map((reminder) => reminder.body),
    ['Starts Thu 4 Mar at 19:00.', 'Starts Thu 4 Mar at 19:00.'],
  );
});

test('sends one reminder when several jobs run at once', async () => {
  const { guest } = await createSessionWithGuest();

  await Promise.all([runJobAt(DAY_BEFORE), runJobAt(DAY_BEFORE), runJobAt(DAY_BEFORE)]);

  assert.equal(listSentReminders(guest).length, 1);
});

test('sends only the 1-hour reminder when the job missed the earlier threshold', async () => {
  const { guest } = await createSessionWithGuest();

  await runJobAt(HOUR_BEFORE);

  assert.equal(listSentReminders(guest).length, 1);
});

test('skips a threshold that passed before the user joined', async () => {
  const { path } = await createSessionWithGuests(backend);
  const player = await createPlayer(backend);
  backend.clock.setNow('2027-03-04T09:00:00Z');
  await requireSuccess(player.post(`${path}/join`));

  await runJobAt('2027-03-04T09:01:00Z', HOUR_BEFORE);

  assert.equal(listSentReminders(player).length, 1);
});

test('follows an edited start time', async () => {
  const { host, guest, path } = await createSessionWithGuest();
  await runJobAt(DAY_BEFORE);
  await requireSuccess(host.patch(path, { startLocal: '2027-03-06T19:00', endLocal: '2027-03-06T22:00' }));

  await runJobAt(HOUR_BEFORE, '2027-03-05T19:00:00Z');

  assert.deepEqual(
    listSentReminders(guest).map((reminder) => reminder.body),
    ['Starts Thu 4 Mar at 19:00.', 'Starts Sat 6 Mar at 19:00.'],
  );
});

test('sends no reminder for a cancelled session', async () => {
  const { host, guest, path } = await createSessionWithGuest();
  await requireSuccess(host.post(`${path}/cancel`));

  await runJobAt(DAY_BEFORE, HOUR_BEFORE);

  assert.deepEqual([host, guest].flatMap(listSentReminders), []);
});

test('sends no reminder to someone who left', async () => {
  const { guest, path } = await createSessionWithGuest();
  await requireSuccess(guest.post(`${path}/leave`));

  await runJobAt(DAY_BEFORE, HOUR_BEFORE);

  assert.deepEqual(listSentReminders(guest), []);
});

test("reminds an event's registered entrant", async () => {
  const { event, entrants } = await createEventWithEntrants(backend, {
    entrantCount: 1,
    startLocal: '2027-03-04T19:00',
  });

  await runJobAt(DAY_BEFORE);

  assert.deepEqual(
    listSentReminders(entrants[0]).map((reminder) => [reminder.targetKind, reminder.targetId]),
    [['event', event.id]],
  );
});

test('gives the device the times and keys of the reminders that the server will send', async () => {
  const { guest } = await createSessionWithGuest();

  const { reminders } = await syncNotifications(guest);

  await runJobAt(DAY_BEFORE, HOUR_BEFORE);
  const sentKeys = listSentReminders(guest).map((reminder) => reminder.key);
  assert.deepEqual(
    reminders.map((reminder) => [reminder.remindAt, reminder.key]),
    [
      [DAY_BEFORE, sentKeys[0]],
      [HOUR_BEFORE, sentKeys[1]],
    ],
  );
});

test('gives the device no reminder times when reminders are turned off', async () => {
  const { guest } = await createSessionWithGuest();

  await guest.patch('/me', { notificationSettings: { reminders: false } });

  assert.deepEqual((await syncNotifications(guest)).reminders, []);
});
