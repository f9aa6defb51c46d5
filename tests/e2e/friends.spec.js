import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { createPlayer, insertBlock, insertFriendship } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function createPair(backend) {
  return {
    mira: await createPlayer(backend, { displayName: 'Mira Kowal', handle: 'mira' }),
    tom: await createPlayer(backend, { displayName: 'Tom Reed', handle: 'tom' }),
  };
}

test('a player found by handle accepts the friend request', async ({ backend, openApp }) => {
  const { mira, tom } = await createPair(backend);
  const miraPage = await openApp({ player: mira, path: '/friends' });
  await miraPage.getByLabel('Find a player').fill('@tom');
  await pressButton(miraPage, 'Add Tom Reed');
  await miraPage.getByRole('button', { name: 'Withdraw request to Tom Reed' }).waitFor();

  const tomPage = await openApp({ player: tom });
  await openTab(tomPage, 'Profile');
  await pressButton(tomPage, /^Friends 1 request/);
  await pressButton(tomPage, 'Accept Mira Kowal');

  await expect(getVisibleText(tomPage, 'Friends · 1')).toBeVisible();
});

test('declining a request on a profile offers "Add friend" again', async ({ backend, openApp }) => {
  const { mira, tom } = await createPair(backend);
  await requireSuccess(tom.post(`/friends/${mira.id}/request`));
  const page = await openApp({ player: mira, path: `/users/${tom.id}` });

  await pressButton(page, 'Decline Tom Reed');

  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
});

test('a player unfriends after confirming', async ({ backend, openApp }) => {
  const { mira, tom } = await createPair(backend);
  await insertFriendship(backend, mira, tom);
  const page = await openApp({ player: mira, path: `/users/${tom.id}` });

  await pressButton(page, 'Friends');
  await pressButton(page, 'Unfriend');

  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
});

test('the profile of a player who blocked the viewer is not available', async ({ backend, openApp }) => {
  const { mira, tom } = await createPair(backend);
  await insertBlock(backend, tom, mira);

  const page = await openApp({ player: mira, path: `/users/${tom.id}` });

  await expect(getVisibleText(page, 'Not available')).toBeVisible();
});
