import { requireSuccess } from '../../../backend/tests/support/httpClient.js';
import { createPlayer } from '../../../backend/tests/support/players.js';
import { buildResults } from '../../../backend/tests/support/results.js';
import { createSessionWithGuests } from '../../../backend/tests/support/sessions.js';
import { fillSessionForm, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

const LONG_GAME_NAME = 'Twilight Imperium: Fourth Edition with Prophecy of Kings and the Codex Volumes I';

/** Scrolls `text` into view, which waits for it, and captures the screen. */
async function captureAtText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `sessions-${name}`);
}

async function openPlans({ demo, openApp }) {
  const page = await openApp({ player: await demo.signInAs('mira') });
  await openTab(page, 'Plans');
  return page;
}

test('Plans and results', async ({ demo, openApp }) => {
  const page = await openPlans({ demo, openApp });
  await captureAtText(page, /^Confirm your win/, 'plans');
  await openTab(page, 'Invites');
  await captureAtText(page, 'Accept', 'plans-invites');
  await openTab(page, 'Past');
  await captureAtText(page, 'Win', 'plans-past');
  await pressButton(page, 'Create');
  await captureAtText(page, 'Create an event', 'plans-create');
  await pressButton(page, 'Close');

  await openTab(page, 'Upcoming');
  await pressButton(page, /^Record results for Cascadia/);
  await pressButton(page, 'Everyone lost');
  await page.getByRole('radio', { name: 'Win' }).first().click();
  await page.getByRole('switch').last().click();
  await captureAtText(page, 'Everyone won', 'record');
  await pressButton(page, 'Save results');
  await captureAtText(page, 'Not final yet', 'results-saved');
  await pressButton(page, 'Back');

  await pressButton(page, /^Confirm your win/);
  await captureAtText(page, 'Yet to confirm', 'results-confirm');
  await pressButton(page, 'Dispute');
  await page.getByLabel('What’s wrong?').fill('Jonas missed a colour bonus, so it was a draw.');
  await captureAtText(page, 'Send dispute', 'results-dispute');
  await pressButton(page, 'Send dispute');
  await captureAtText(page, 'Disputed', 'results-disputed');
  await pressButton(page, 'Withdraw dispute');
  await pressButton(page.getByRole('dialog'), 'Confirm results');
  await captureAtText(page, 'Final', 'results-final');
});

test('Session Detail', async ({ demo, openApp }) => {
  const mira = await demo.signInAs('mira');
  const page = await openApp({ player: mira, path: `/sessions/${demo.sessions.wingspan.id}` });
  const openSession = (name) => page.goto(`${process.env.PREVIEW_URL}/sessions/${demo.sessions[name].id}`);
  await captureAtText(page, 'At the table', 'detail');
  await pressButton(page, 'Ask to join');
  await captureAtText(page, /^You asked to join/, 'detail-requested');
  await openSession('root');
  await captureAtText(page, 'Accept', 'detail-invited');
  await openSession('commander');
  await captureAtText(page, 'Leave the waitlist', 'detail-waitlisted');

  await openSession('gloomhaven');
  await captureAtText(page, /^Other dates/, 'detail-series');
  await pressButton(page, /^What can we play/);
  await captureAtText(page, /^Good for/, 'games');

  await openSession('brass');
  await captureAtText(page, 'Edit session', 'detail-host');
  await openSession('clubNight');
  await captureAtText(page, 'Edit session', 'detail-store');
  await pressButton(page, /^Invite players/);
  await page.getByRole('checkbox').first().click();
  await captureAtText(page, 'Invite all members', 'invite');
  await pressButton(page, 'Invite 1 friend');
  await pressButton(page, /^Manage players/);
  await captureAtText(page, 'Revoke', 'manage');
});

test('Host Session', async ({ demo, openApp }) => {
  const page = await openPlans({ demo, openApp });
  await pressButton(page, 'Create');
  await pressButton(page.getByRole('dialog'), 'Host a session');
  await captureAtText(page, 'What', 'host');
  await fillSessionForm(page, { gameName: 'Azul' });
  await pressButton(page, /^Address/);
  await captureAtText(page, 'Confirm place', 'host-pin');
  await pressButton(page, 'Close');
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'A game store' }).click();
  await pressButton(page, /^Store:/);
  await captureAtText(page, 'Top Deck Cards', 'host-stores');
  await pressButton(page.getByRole('dialog'), /^Dice Hall/);
  await captureAtText(page, 'Dates', 'host-repeat');
  await page.getByRole('radio', { name: 'Northern Dice Club' }).click();
  await captureAtText(page, 'Invite all members', 'host-group');

  await pressButton(page, 'Host session');
  await pressButton(page, 'Edit session');
  await captureAtText(page, 'This and following', 'edit-series');
  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await captureAtText(page, 'Cancel this and following', 'menu-series');
  await pressButton(page, 'Cancel this one');
  await captureAtText(page, 'Keep it', 'cancel-dialog');
  await pressButton(page, 'Cancel session');
  await captureAtText(page, 'This session was cancelled', 'detail-cancelled');
});

test('100 attendees and an 80-character game name', async ({ backend, openApp }) => {
  const options = { gameName: LONG_GAME_NAME, maxSeats: 100, guestCount: 99 };
  const { host, guests, path } = await createSessionWithGuests(backend, options);
  const newcomer = await createPlayer(backend);
  const newcomerPage = await openApp({ player: newcomer, path });
  await pressButton(newcomerPage, 'Join');
  await captureAtText(newcomerPage, 'Join the waitlist', 'extreme-full');
  await pressButton(newcomerPage, 'Back');
  await openTab(newcomerPage, 'Plans');
  await captureAtText(newcomerPage, 'Nothing planned yet', 'plans-empty');

  await requireSuccess(newcomer.post(`${path}/waitlist`));
  await requireSuccess(host.delete(`${path}/attendees/${newcomer.id}`));
  await captureAtText(await openApp({ player: newcomer, path }), /^You need an invitation/, 'detail-removed');

  backend.clock.setNow('2027-03-04T20:00:00Z');
  const page = await openApp({ player: host });
  await openTab(page, 'Plans');
  await captureAtText(page, /^Record results for/, 'extreme-plans');
  await pressButton(page, /^Record results for/);
  await captureAtText(page, 'Everyone won', 'extreme-record');

  const outcomes = ['win', ...guests.map(() => 'loss')];
  await requireSuccess(host.put(`${path}/results`, buildResults([host, ...guests], outcomes)));
  await captureAtText(await openApp({ player: guests[0], path }), 'Not final yet', 'extreme-results');
});
