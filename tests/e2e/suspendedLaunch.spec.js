import { markSuspended } from '../../backend/tests/support/community.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a suspension replaces the app when an earlier profile is cached', async ({ backend, openApp }) => {
  const player = await createPlayer(backend);
  const page = await openApp({ player });
  await page.waitForFunction(
    (handle) => Object.values(localStorage).some((row) => row.includes(handle)),
    player.profile.handle,
  );
  await markSuspended(backend, player);

  await page.reload();

  await expect(getVisibleText(page, 'Your account is suspended')).toBeVisible();
});
