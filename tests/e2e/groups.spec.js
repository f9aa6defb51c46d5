import { createGroupWithMembers } from '../../backend/tests/support/community.js';
import { requireSuccess } from '../../backend/tests/support/httpClient.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 11: a request notifies the organiser, and approval opens the group chat', async ({
  backend,
  openApp,
}) => {
  const { organiser, path } = await createGroupWithMembers(backend, { joinPolicy: 'approval' });
  const playerPage = await openApp({ player: await createPlayer(backend, { displayName: 'Noor Begum' }), path });
  await pressButton(playerPage, 'Request to join');
  await getVisibleText(playerPage, 'Withdraw request').waitFor();

  const organiserPage = await openApp({ player: organiser });
  await pressButton(organiserPage, /^Notifications/);
  await pressButton(organiserPage, /Noor Begum asked to join/);
  await pressButton(organiserPage, 'Approve Noor Begum');
  await pressButton(playerPage, 'Group chat');
  await playerPage.getByRole('textbox', { name: 'Message' }).fill('Thanks for having me');
  await pressButton(playerPage, 'Send');
  await pressButton(organiserPage, 'Group chat');

  await expect(getVisibleText(organiserPage, 'Thanks for having me')).toBeVisible();
});

test('a player creates a club and becomes its organiser', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend) });
  await openTab(page, 'Discover');

  await pressButton(page, 'New group or club');
  await page.getByRole('radio', { name: 'Club' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Thursday Tiles');
  await page.getByRole('textbox', { name: 'Games' }).fill('Azul');
  await pressButton(page, 'Add Azul');
  await pressButton(page, 'Create club');

  await expect(page.getByRole('heading', { name: 'Thursday Tiles' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Test Player, organiser' })).toBeVisible();
  await expect(getVisibleText(page, 'Azul')).toBeVisible();
});

test('saves a game name that was typed but not added', async ({ backend, openApp }) => {
  const { organiser, path } = await createGroupWithMembers(backend, { gameNames: ['Azul'] });
  const page = await openApp({ player: organiser, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Edit club');
  await page.getByRole('textbox', { name: 'Games' }).fill('Brass');
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Azul, Brass')).toBeVisible();
});

test('an organiser renames a club', async ({ backend, openApp }) => {
  const { organiser, path } = await createGroupWithMembers(backend);
  const page = await openApp({ player: organiser, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Edit club');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Meeple Society');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: 'Meeple Society' })).toBeVisible();
});

test('an organiser deletes a club after confirming', async ({ backend, openApp }) => {
  const { organiser, path } = await createGroupWithMembers(backend);
  const page = await openApp({ player: organiser, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete club');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect((await organiser.get(path)).status).toBe(404);
});

test('a player withdraws a request', async ({ backend, openApp }) => {
  const { path } = await createGroupWithMembers(backend, { joinPolicy: 'approval' });
  const player = await createPlayer(backend);
  await requireSuccess(player.post(`${path}/join`));
  const page = await openApp({ player, path });

  await pressButton(page, 'Withdraw request');

  await expect(page.getByRole('button', { name: 'Request to join' })).toBeVisible();
});

test('the only organiser promotes a member and can then leave', async ({ backend, openApp }) => {
  const { organiser, path } = await createGroupWithMembers(backend, { memberCount: 1 });
  const page = await openApp({ player: organiser, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Leave club');
  await pressButton(page, 'Choose an organiser');
  await pressButton(page, 'Manage Test Player');
  await pressButton(page, /Make organiser/);
  await pressButton(page, 'Promote');
  await getVisibleText(page, 'Organisers · 2').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await pressButton(page, 'Leave club');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
});

test('an organiser finds a member beyond the first page and removes them', async ({ backend, openApp }) => {
  const { organiser, path } = await createGroupWithMembers(backend, { memberCount: 31 });
  backend.clock.setNow('2027-03-01T12:01:00Z');
  const member = await createPlayer(backend, { displayName: 'Zofia Nowak' });
  await requireSuccess(member.post(`${path}/join`));
  const page = await openApp({ player: organiser, path });

  await pressButton(page, 'All members');
  await page.getByLabel('Search members').fill('zofia');
  await pressButton(page, 'Manage Zofia Nowak');
  await pressButton(page, 'Remove from club');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(page, 'No members found')).toBeVisible();
});
