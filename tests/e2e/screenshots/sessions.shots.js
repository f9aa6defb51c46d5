import { fillSessionForm, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

test('Plans, Session Detail and Host Session', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira'), path: `/sessions/${demo.sessions.wingspan.id}` });
  await getVisibleText(page, 'At the table').waitFor();
  await captureScreen(page, 'sessions-detail');

  await pressButton(page, 'Back');
  await openTab(page, 'Plans');
  await getVisibleText(page, 'Next up').waitFor();
  await captureScreen(page, 'sessions-plans');

  await pressButton(page, /Brass: Birmingham/);
  await getVisibleText(page, 'At the table').waitFor();
  await captureScreen(page, 'sessions-detail-host');

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel session');
  await captureScreen(page, 'sessions-cancel-dialog');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await pressButton(page, 'Host a session');
  await getVisibleText(page, 'When').waitFor();
  await captureScreen(page, 'sessions-host');

  await fillSessionForm(page, { gameName: 'Azul' });
  await page.getByRole('switch').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'sessions-host-filled');

  await pressButton(page, /^Address/);
  await page.getByLabel('Full address').waitFor();
  await captureScreen(page, 'sessions-host-pin');
});
