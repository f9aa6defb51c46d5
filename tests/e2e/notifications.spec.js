import { connectSocket, sendMessage } from '../../backend/tests/support/chat.js';
import { notifyPlayer } from '../../backend/tests/support/notifications.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../backend/tests/support/sessions.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { listDeviceNotifications, restartWithNotificationState } from './support/deviceNotifications.js';
import { expect, test } from './support/fixtures.js';

const getBell = (page, name) => page.getByRole('button', { name, exact: true });

/** Scheduled reminders show that the first sync is over, so the device has a cursor. */
function waitForReminders(page, reminderCount) {
  return expect.poll(() => listDeviceNotifications(page, 'scheduled')).toHaveLength(reminderCount);
}

test('the bell counts a notification as it arrives', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host });
  await openTab(page, 'Plans');
  await waitForReminders(page, 2);

  await (await createPlayer(backend)).post(`${path}/join`);

  await expect(getBell(page, 'Notifications, 1 unread')).toBeVisible();
});

test('a notification refreshes the screen that it affects', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host, path });
  await getVisibleText(page, '1 / 4 seats').waitFor();
  await waitForReminders(page, 2);

  await (await createPlayer(backend)).post(`${path}/join`);

  await expect(getVisibleText(page, '2 / 4 seats')).toBeVisible();
});

test('tapping a row opens its target and marks it read', async ({ backend, openApp }) => {
  const { host } = await createSessionWithGuests(backend, { guestCount: 1 });
  const page = await openApp({ player: host, path: '/notifications' });

  await pressButton(page, /^Unread · Test Player joined/);

  await expect(getVisibleText(page, '2 / 4 seats')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Test Player joined/ })).toBeVisible();
});

test('"Mark all read" clears the bell', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await notifyPlayer(backend, player);
  await notifyPlayer(backend, player);
  const page = await openApp({ player });
  await openTab(page, 'Plans');
  await pressButton(page, 'Notifications, 2 unread');

  await pressButton(page, 'Mark all read');

  await pressButton(page, 'Back');
  await expect(getBell(page, 'Notifications')).toBeVisible();
});

test('tapping a system notification opens its target from a cold start', async ({ backend, openApp }) => {
  const { host, path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: host });
  await waitForReminders(page, 2);
  await (await createPlayer(backend)).post(`${path}/join`);
  await expect.poll(() => listDeviceNotifications(page, 'presented')).toHaveLength(1);
  const [{ key }] = await listDeviceNotifications(page, 'presented');

  await restartWithNotificationState(page, { tappedKey: key });

  await expect(getVisibleText(page, 'At the table')).toBeVisible();
});

test('a cancellation removes the reminders from the device', async ({ backend, openApp }) => {
  const { host, path, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const page = await openApp({ player: guests[0] });
  await waitForReminders(page, 2);

  await host.post(`${path}/cancel`);

  await waitForReminders(page, 0);
});

test('joining a first session explains the permission, then schedules reminders', async ({ backend, openApp }) => {
  const { path } = await createSessionWithGuests(backend);
  const page = await openApp({ player: await createPlayer(backend), path });
  await getVisibleText(page, 'At the table').waitFor();
  await restartWithNotificationState(page, { permission: { isGranted: false, canAskAgain: true } });

  await pressButton(page, 'Join');
  await pressButton(page.getByRole('dialog', { name: 'Want a reminder?' }), 'Turn on notifications');

  await waitForReminders(page, 2);
});

test('a message is not presented while its conversation is on screen', async ({ backend, openApp }) => {
  const { host, session, guests } = await createSessionWithGuests(backend, { guestCount: 1 });
  const { body: directChat } = await guests[0].post('/conversations', { kind: 'direct', userId: host.id });
  const guestSocket = await connectSocket(backend, guests[0]);
  const page = await openApp({ player: host, path: `/conversations/${session.id}` });
  await waitForReminders(page, 2);

  await sendMessage(guestSocket, session);
  await sendMessage(guestSocket, directChat);

  await expect.poll(() => listDeviceNotifications(page, 'presented')).toMatchObject([{ targetId: directChat.id }]);
});
