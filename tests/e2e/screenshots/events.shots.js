import { randomUUID } from 'node:crypto';
import { createEventWithEntrants } from '../../../backend/tests/support/community.js';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { getVisibleText, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

test('Event Detail, its entrants and Create Event', async ({ demo, openApp }) => {
  const page = await openApp({ player: await demo.signInAs('mira'), path: `/stores/${demo.stores.dicehall.id}` });
  async function captureEvent(title, name) {
    await pressButton(page, title);
    await getVisibleText(page, 'Entrants').waitFor();
    await captureScreen(page, name);
  }

  await captureEvent(/Booster Draft/, 'events-detail');
  await pressButton(page, 'Back');
  await captureEvent(/Paint and take/, 'events-detail-registered');
  await pressButton(page, 'Back');
  await captureEvent(/Catan qualifier/, 'events-detail-full');
  await pressButton(page, 'Join waitlist');
  await page.getByText(/#\d on the waitlist/).waitFor();
  await captureScreen(page, 'events-detail-waitlisted');

  const path = `/events/${demo.events.catanQualifier.id}`;
  const ownerPage = await openApp({ player: await demo.signInAs('dicehall'), path });
  await getVisibleText(ownerPage, 'Entrants').waitFor();
  await captureScreen(ownerPage, 'events-detail-organiser');

  await pressButton(ownerPage, 'Manage entrants');
  await getVisibleText(ownerPage, 'Waitlist, in order').waitFor();
  await captureScreen(ownerPage, 'events-entrants');

  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, /^Dice Hall/);
  await pressButton(ownerPage, 'Create event');
  await getVisibleText(ownerPage, 'Post as').waitFor();
  await captureScreen(ownerPage, 'events-create');

  await ownerPage.getByLabel('Description').scrollIntoViewIfNeeded();
  await captureScreen(ownerPage, 'events-create-details');
});

test('a cancelled event, and Create Event without an organiser', async ({ backend, openApp }) => {
  const { owner, entrants, path } = await createEventWithEntrants(backend, { kind: 'event', entrantCount: 2 });
  await owner.post(`${path}/cancel`);
  const page = await openApp({ player: entrants[0], path });
  await getVisibleText(page, 'This event was cancelled').waitFor();
  await captureScreen(page, 'events-detail-cancelled');

  const playerPage = await openApp({ player: await createPlayer(backend), path: '/events/new' });
  await getVisibleText(playerPage, 'Create a group').waitFor();
  await captureScreen(playerPage, 'events-create-not-allowed');
});

test('Event Detail offline, after the end and when not available', async ({ backend, openApp }) => {
  const { owner, path } = await createEventWithEntrants(backend, { kind: 'event', entryCap: 24 });
  const player = await createPlayer(backend);
  const page = await openApp({ player, path });
  await getVisibleText(page, 'Entrants').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Register');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'events-detail-offline');

  const missingPage = await openApp({ player, path: `/events/${randomUUID()}` });
  await getVisibleText(missingPage, 'Not available').waitFor();
  await captureScreen(missingPage, 'events-detail-not-available');

  backend.clock.setNow('2027-03-07T12:00:00Z');
  const ownerPage = await openApp({ player: owner, path });
  await getVisibleText(ownerPage, 'This event has ended').waitFor();
  await captureScreen(ownerPage, 'events-detail-ended');
});
