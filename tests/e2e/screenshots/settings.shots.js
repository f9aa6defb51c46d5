import { requireSuccess } from '../../../backend/tests/support/httpClient.js';
import { callProcedure } from '../../../backend/tests/support/moderation.js';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { getVisibleText, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

async function captureWhenVisible(page, { text, name }) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, `settings-${name}`);
}

test('Settings', async ({ backend, openApp }) => {
  const player = await createPlayer(backend, { locationSharing: 'approximate' });
  const page = await openApp({ player, path: '/settings' });
  await captureWhenVisible(page, { text: 'Approximate', name: 'main' });

  await pressButton(page, /^Notifications All on/);
  await page.getByRole('switch', { name: 'Updates' }).click();
  await captureWhenVisible(page, { text: 'Not getting alerts?', name: 'notifications' });

  await pressButton(page, 'Back');
  await pressButton(page, /^Blocked users/);
  await captureWhenVisible(page, { text: 'You haven’t blocked anyone', name: 'blocked-empty' });

  await pressButton(page, 'Back');
  await pressButton(page, /^About/);
  await captureWhenVisible(page, { text: 'hello@tablemoot.test', name: 'about' });

  await pressButton(page, 'Back');
  await pressButton(page, /^Delete account/);
  await captureWhenVisible(page, { text: 'Before you go', name: 'delete' });

  await pressButton(page, 'Delete my account');
  await captureWhenVisible(page, { text: 'Delete your account?', name: 'delete-confirm' });
});

test('blocked users and the report form', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const displayNamesByHandle = { bencole: 'Ben Cole', maximiliana_feathers: 'Maximiliana Featherstonehaugh' };
  for (const [handle, displayName] of Object.entries(displayNamesByHandle)) {
    const blocked = await createPlayer(backend, { handle, displayName });
    await requireSuccess(player.put(`/blocks/${blocked.id}`));
  }
  const page = await openApp({ player, path: '/settings' });
  await pressButton(page, /^Blocked users/);
  await captureWhenVisible(page, { text: 'Ben Cole', name: 'blocked' });

  await pressButton(page, 'Report Ben Cole');
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await captureWhenVisible(page, { text: 'Report player', name: 'report' });
});

test('the guidelines', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Community guidelines');
  await captureWhenVisible(page, { text: 'hello@tablemoot.test', name: 'guidelines' });
});

test('a suspended account', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  await callProcedure(backend, 'suspend_account', player.id, 'Threats');
  await captureWhenVisible(await openApp({ player }), { text: 'hello@tablemoot.test', name: 'suspended' });
});
