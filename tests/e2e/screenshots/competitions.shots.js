import { createEventWithEntrants } from '../../../backend/tests/support/community.js';
import { pairRound, playRound, setPlayerState } from '../../../backend/tests/support/competitions.js';
import { getVisibleText, openTab, pressButton } from '../support/actions.js';
import { captureScreen, test } from './fixtures.js';

const FIRST_NAMES = ['Amara', 'Bartholomew-Maximilian', 'Chen', 'Dario', 'Eve', '美咲'];
const LAST_NAMES = ['Adeyemi', 'Novak', 'Silva', 'Walsh'];

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `competitions-${name}`);
}

test('a player’s and an organiser’s views of the demo competitions', async ({ demo, openApp }) => {
  const player = await demo.signInAs('mira');
  const path = `/events/${demo.competitionIds.running}`;
  const page = await openApp({ player, path });
  await captureWithText(page, 'Your match', 'event-player');
  await pressButton(page, 'Pairings and standings');
  await captureWithText(page, 'Results in', 'pairings-player');
  await openTab(page, 'Standings');
  await captureWithText(page, 'pts', 'standings');
  await pressButton(page, /Mira Kowal/);
  await captureWithText(page, 'Games won', 'tie-breakers');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Plans');
  await captureWithText(page, 'vs Sam', 'plans');

  const statsPage = await openApp({ player, path: '/stats' });
  await getVisibleText(statsPage, 'Netrunner store championship').scrollIntoViewIfNeeded();
  await captureScreen(statsPage, 'competitions-stats');

  const finishedPage = await openApp({ player, path: `/events/${demo.competitionIds.finished}` });
  await captureWithText(finishedPage, 'Final standings', 'event-finished');
  await pressButton(finishedPage, 'All standings');
  await captureWithText(finishedPage, 'How ties are broken', 'podium');

  const organiserPage = await openApp({ player: await demo.signInAs('dicehall'), path });
  await captureWithText(organiserPage, 'Run competition', 'event-organiser');
  await pressButton(organiserPage, 'Run competition');
  await captureWithText(organiserPage, 'Add score', 'pairings-organiser');
  await pressButton(organiserPage, /^Table 1/);
  await captureWithText(organiserPage, 'Other score', 'score');
  await pressButton(organiserPage, 'Other score');
  await captureWithText(organiserPage, 'Save score', 'score-custom');
});

test('a field of 24, from check-in to the podium', async ({ backend, openApp }) => {
  const competition = await createEventWithEntrants(backend, { entrantCount: 24 });
  const { owner, path, event, entrants } = competition;
  for (const [index, entrant] of entrants.entries()) {
    await entrant.patch('/me', { displayName: `${FIRST_NAMES[index % 6]} ${LAST_NAMES[Math.floor(index / 6)]}` });
    await setPlayerState(competition, entrant, index % 4 === 0 ? 'registered' : 'checkedIn');
  }
  const checkInPage = await openApp({ player: owner, path: `${path}/competition` });
  await captureWithText(checkInPage, 'Not checked in', '24-check-in');
  await openTab(checkInPage, 'Pairings');
  await captureWithText(checkInPage, 'No pairings yet', '24-empty');
  await checkInPage.close();

  await Promise.all(entrants.map((entrant) => setPlayerState(competition, entrant, 'checkedIn')));
  backend.clock.setNow(event.startAt);
  for (const roundNumber of [1, 2, 3, 4]) {
    await playRound(competition, roundNumber);
  }
  await pairRound(competition, 5);
  const page = await openApp({ player: owner, path: `${path}/competition` });
  await captureWithText(page, 'Add score', '24-pairings');
  await openTab(page, 'Players');
  await captureWithText(page, 'Checked in', '24-players');
  await pressButton(page, 'Round options');
  await captureWithText(page, 'Undo round 5', '24-round-options');
  await pressButton(page, 'Set round 5 by hand');
  await page.getByRole('checkbox').first().click();
  await captureWithText(page, 'Tap the player to swap', '24-by-hand');

  await pressButton(page, 'Back');
  await playRound(competition, 5);
  await pressButton(page, 'Finish competition');
  await captureWithText(page, 'Finish the competition?', '24-finish');
  await pressButton(page, 'Finish');
  await captureWithText(page, 'Final standings', '24-podium');
});
