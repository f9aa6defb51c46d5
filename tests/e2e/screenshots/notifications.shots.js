import { createPlayer } from '../../../backend/tests/support/players.js';
import { createSessionWithGuests } from '../../../backend/tests/support/sessions.js';
import { getVisibleText, openTab, pressButton } from '../support/actions.js';
import { restartWithNotificationState } from '../support/deviceNotifications.js';
import { restartOffline } from '../support/offline.js';
import { captureScreen, test } from './fixtures.js';

test('the bell and the list', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openTab(page, 'Plans');
  await getVisibleText(page, 'Next up').waitFor();
  await captureScreen(page, 'notifications-bell');

  await pressButton(page, /^Notifications/);
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await captureScreen(page, 'notifications-list');

  await restartOffline(page, '/notifications');
  await page.getByRole('button', { name: 'Mark all read' }).waitFor();
  await captureScreen(page, 'notifications-offline');
});

test('the empty list and the permission', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player, path: '/notifications' });
  await getVisibleText(page, 'Nothing new yet').waitFor();
  await restartWithNotificationState(page, { permission: { isGranted: false, canAskAgain: true } });
  await getVisibleText(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'notifications-empty');

  const { path } = await createSessionWithGuests(backend);
  await page.goto(process.env.PREVIEW_URL + path);
  await pressButton(page, 'Join');
  await getVisibleText(page, 'Want a reminder?').waitFor();
  await captureScreen(page, 'notifications-prompt');
});
