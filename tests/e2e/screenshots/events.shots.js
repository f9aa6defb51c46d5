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
