import { createGroupWithMembers } from '../../../backend/tests/support/community.js';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

async function openCommunities(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Groups and stores/);
}

test('Group Page and members, as an organiser', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira'), path: `/groups/${demo.groups.northernDice.id}` });
  await page.getByRole('button', { name: /^Approve Noor/ }).waitFor();
  await captureScreen(page, 'groups-page-organiser');

  await getVisibleText(page, 'Upcoming events').scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups-page-listings');

  await pressButton(page, 'More options');
  await captureScreen(page, 'groups-page-menu');

  await pressButton(page, 'Edit club');
  await getVisibleText(page, 'Open to all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'groups-edit');

  await pressButton(page, 'Back');
  await pressButton(page, 'All members');
  await getVisibleText(page, 'Organisers · 1').waitFor();
  await captureScreen(page, 'groups-members');

  await pressButton(page, /^Manage Asha/);
  await captureScreen(page, 'groups-members-menu');
});

test('Group Page, as a visitor', async ({ demo, openApp }) => {
  const player = await demo.signInAs('mira');
  const openGroupPage = await openApp({ player, path: `/groups/${demo.groups.sundayMeeples.id}` });
  await getVisibleText(openGroupPage, 'Join').waitFor();
  await captureScreen(openGroupPage, 'groups-page-open');

  const page = await openApp({ player, path: `/groups/${demo.groups.goClub.id}` });
  await pressButton(page, 'Request to join');
  await getVisibleText(page, 'Withdraw request').waitFor();
  await captureScreen(page, 'groups-page-requested');
});

test('Discover with results', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openTab(page, 'Discover');
  await page
    .getByText(/in common/)
    .first()
    .waitFor();
  await captureScreen(page, 'discover-players');

  await page.getByRole('tab', { name: 'Clubs' }).click();
  await getVisibleText(page, '2 requests').last().waitFor();
  await captureScreen(page, 'discover-clubs');

  await pressButton(page, 'Within 25 km');
  await captureScreen(page, 'discover-radius');

  await pressButton(page, 'Show results');
  await page.getByRole('tab', { name: 'Players' }).click();
  await page.getByLabel('Search Discover').fill('catan');
  await page
    .getByText(/^Plays Catan/)
    .first()
    .waitFor();
  await captureScreen(page, 'discover-search');

  await page.context().setOffline(true);
  await page.getByLabel('Search Discover').fill('azul');
  await getVisibleText(page, 'No connection').waitFor();
  await captureScreen(page, 'discover-offline');
});

test('Empty Discover and a new group', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend) });
  await openTab(page, 'Discover');
  await getVisibleText(page, 'Widen to 50 km').waitFor();
  await captureScreen(page, 'discover-empty');

  await page.getByLabel('Search Discover').fill('zebra');
  await getVisibleText(page, 'No match for “zebra”').waitFor();
  await captureScreen(page, 'discover-no-match');

  await pressButton(page, 'Create a group');
  await getVisibleText(page, 'What you play').waitFor();
  await captureScreen(page, 'groups-create');

  await pressButton(page, 'Create group');
  await getVisibleText(page, 'Name your group').first().waitFor();
  await captureScreen(page, 'groups-create-error');
});

test('A club with a long name and 80 members', async ({ backend, openApp }) => {
  const name = 'The Greater London and Home Counties Society of Heavy Board Gamers 東京 🎲';
  const { organiser, path } = await createGroupWithMembers(backend, { name, memberCount: 79 });
  const page = await openApp({ player: organiser, path });
  await getVisibleText(page, 'Members · 80').waitFor();
  await captureScreen(page, 'groups-page-large');

  await pressButton(page, 'All members');
  await getVisibleText(page, 'Members · 79').waitFor();
  await captureScreen(page, 'groups-members-large');
});

test('Groups and stores', async ({ backend, demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openCommunities(page);
  await getVisibleText(page, 'You organise').waitFor();
  await captureScreen(page, 'groups-communities');

  const emptyPage = await openApp({ player: await createPlayer(backend) });
  await openCommunities(emptyPage);
  await getVisibleText(emptyPage, 'Find your people').waitFor();
  await captureScreen(emptyPage, 'groups-communities-empty');

  await pressButton(emptyPage, 'Find a group');
  await emptyPage.getByRole('tab', { name: 'Groups', selected: true }).waitFor();
  await getVisibleText(emptyPage, 'Sunday Meeples').last().waitFor();
  await captureScreen(emptyPage, 'discover-groups');
});
