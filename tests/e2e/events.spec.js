import { buildGroup, createEventWithEntrants, createStoreWithOwner } from '../../backend/tests/support/community.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, pickPlace, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 7: the second player to register for a cap of 1 gets "Event full"', async ({ backend, openApp }) => {
  const { owner, path: storePath } = await createStoreWithOwner(backend);
  const ownerPage = await openApp({ player: owner, path: storePath });
  await pressButton(ownerPage, 'Create event');
  await ownerPage.getByLabel('Title').fill('Chess Cup');
  await ownerPage.getByRole('radio', { name: 'Competition' }).click();
  await ownerPage.getByLabel('Entry cap').fill('1');
  await pressButton(ownerPage, 'Publish event');
  await getVisibleText(ownerPage, '0 / 1 registered').waitFor();
  const path = `/events/${(await owner.get(storePath)).body.events[0].id}`;

  const firstPage = await openApp({ player: await createPlayer(backend), path });
  await pressButton(firstPage, 'Register');
  await getVisibleText(firstPage, 'You’re registered').waitFor();
  const secondPage = await openApp({ player: await createPlayer(backend), path });
  await pressButton(secondPage, 'Register');

  await expect(getVisibleText(secondPage, 'Event full')).toBeVisible();
  await expect(getVisibleText(secondPage, '1 / 1 registered')).toBeVisible();
});

test('a player joins the waitlist of a full event and sees their position', async ({ backend, openApp }) => {
  const { path } = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1, waitlistCount: 1 });
  const page = await openApp({ player: await createPlayer(backend), path });

  await pressButton(page, 'Join waitlist');

  await expect(page.getByText('You’re #2 on the waitlist')).toBeVisible();
});

test('raising the cap admits the waitlist', async ({ backend, openApp }) => {
  const { owner, path } = await createEventWithEntrants(backend, { entryCap: 1, entrantCount: 1, waitlistCount: 1 });
  const page = await openApp({ player: owner, path });

  await pressButton(page, 'Edit event');
  await page.getByRole('radio', { name: '8', exact: true }).click();
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, '2 / 8 registered')).toBeVisible();
});

test('an entrant unregisters after confirming', async ({ backend, openApp }) => {
  const { entrants, path } = await createEventWithEntrants(backend, { entrantCount: 1 });
  const page = await openApp({ player: entrants[0], path });

  await pressButton(page, 'Unregister');
  await pressButton(page.getByRole('dialog'), 'Unregister');

  await expect(getVisibleText(page, '0 registered')).toBeVisible();
});

test('the organiser removes an entrant', async ({ backend, openApp }) => {
  const { owner, path } = await createEventWithEntrants(backend, { entrantCount: 1 });
  const page = await openApp({ player: owner, path });

  await pressButton(page, 'Manage entrants');
  await pressButton(page, /^Remove /);
  await pressButton(page.getByRole('dialog'), 'Remove');

  await expect(getVisibleText(page, 'No entrants to show')).toBeVisible();
});

test('the organiser cancels an event after confirming', async ({ backend, openApp }) => {
  const { owner, path } = await createEventWithEntrants(backend);
  const page = await openApp({ player: owner, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel event');
  await pressButton(page.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event');

  await expect(getVisibleText(page, 'This event was cancelled')).toBeVisible();
});

test('Create Event tells a player without a store or group who can post', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend), path: '/events/new' });

  await expect(getVisibleText(page, 'Events come from stores and groups')).toBeVisible();
});

test('a store owner posts as a group that they organise', async ({ backend, openApp }) => {
  const { owner } = await createStoreWithOwner(backend);
  await owner.post('/groups', buildGroup({ name: 'Meeple Club' }));
  const page = await openApp({ player: owner, path: '/events/new' });

  await page.getByRole('radio', { name: 'Meeple Club' }).click();
  await page.getByLabel('Title').fill('Open evening');
  await pressButton(page, /^Address/);
  await pickPlace(page, 'Town Hall, London');
  await pressButton(page, 'Confirm place');
  await pressButton(page, 'Publish event');

  await expect(page.getByRole('button', { name: 'Meeple Club Organiser' })).toBeVisible();
});
