import { createEventWithEntrants } from '../../backend/tests/support/community.js';
import {
  createStartedCompetition,
  pairRound,
  playRound,
  saveResult,
} from '../../backend/tests/support/competitions.js';
import { createPlayer } from '../../backend/tests/support/players.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const PLAYER_NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Sam'];

function namePlayers(players) {
  return Promise.all(players.map((player, index) => player.patch('/me', { displayName: PLAYER_NAMES[index] })));
}

async function createNamedCompetition(backend, playerCount) {
  const competition = await createStartedCompetition(backend, playerCount);
  await namePlayers(competition.entrants);
  return { ...competition, screenPath: `${competition.path}/competition` };
}

/** Gives the table to the player who comes first in `PLAYER_NAMES`. */
async function enterScore(page, tableNumber) {
  const table = page.getByRole('button', { name: new RegExp(`^Table ${tableNumber} .* No result$`) });
  const label = await table.getAttribute('aria-label');
  await table.click();
  await pressButton(page, `${PLAYER_NAMES.find((name) => label.includes(name))} wins 2–0`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('runs a 5-player event from check-in to the podium', async ({ backend, openApp }) => {
  const { owner, path, event, entrants } = await createEventWithEntrants(backend, { entrantCount: 5 });
  await namePlayers(entrants);
  backend.clock.setNow(event.startAt);
  const page = await openApp({ player: owner, path });

  await pressButton(page, 'Run competition');
  for (const name of PLAYER_NAMES) {
    await pressButton(page, `Check in: ${name}`);
  }
  await getVisibleText(page, '5 of 5 checked in · 3 rounds suggested').waitFor();
  for (const roundNumber of [1, 2, 3]) {
    await pressButton(page, `Pair round ${roundNumber}`);
    await enterScore(page, 1);
    await enterScore(page, 2);
  }
  await pressButton(page, 'Finish competition');
  await pressButton(page, 'Finish');

  await expect(page.getByRole('group', { name: '1st: Ana, 9 points' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^\d.*points$/ })).toHaveText([/2nd/, /1st/, /3rd/]);
});

test('shows a player their table on Event Detail and in Plans', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 2);
  const page = await openApp({ player: competition.entrants[0], path: competition.path });
  await page.getByText('You’re checked in.').first().waitFor();

  await pairRound(competition, 1);

  await expect(getVisibleText(page, 'Round 1 · Table 1 · vs Ben')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Plans');
  await expect(page.getByRole('button', { name: /Friday Draft.*Round 1 · Table 1 · vs Ben/i })).toBeVisible();
});

test('updates a spectator’s standings live', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 2);
  const [match] = (await pairRound(competition, 1, [competition.entrants])).body.matches;
  const page = await openApp({ player: await createPlayer(backend), path: competition.screenPath });
  await openTab(page, 'Standings');
  await page.getByRole('button', { name: /Ben.*0 pts/ }).waitFor();

  await saveResult(competition, match, [0, 2]);

  await expect(page.getByRole('button', { name: /^1.*Ben.*3 pts/ })).toBeVisible();
});

test('offers to finish when only rematches remain', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 2);
  await playRound(competition, 1, [competition.entrants]);
  const page = await openApp({ player: competition.owner, path: competition.screenPath });

  await pressButton(page, 'Round options');
  await pressButton(page, 'Pair round 2');
  await getVisibleText(page, 'No new pairings left').waitFor();
  await pressButton(page, 'Finish');

  await expect(page.getByRole('group', { name: '1st: Ana, 3 points' })).toBeVisible();
});

test('sets a round by hand by swapping two players', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 3);
  const [ana, ben, cleo] = competition.entrants;
  await pairRound(competition, 1, [[ana, ben], [cleo]]);
  const page = await openApp({ player: competition.owner, path: competition.screenPath });

  await pressButton(page, 'Round options');
  await pressButton(page, 'Set round 1 by hand');
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('checkbox', { name: 'Cleo' }).click();
  await pressButton(page, 'Save pairings');

  await expect(page.getByRole('button', { name: 'Table 1 · Ana vs Cleo · No result' })).toBeVisible();
});

test('leaves a dropped player out when the round is paired again', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 3);
  const [ana, ben, cleo] = competition.entrants;
  await pairRound(competition, 1, [[ana, ben], [cleo]]);
  const page = await openApp({ player: competition.owner, path: competition.screenPath });

  await openTab(page, 'Players');
  await pressButton(page, 'Drop: Ben');
  await pressButton(page, 'Drop player');
  await getVisibleText(page, 'Dropped').waitFor();
  await pressButton(page, 'Round options');
  await pressButton(page, 'Pair round 1 again');
  await pressButton(page, 'Pair again');

  await expect(page.getByRole('button', { name: /^Table 1 · (Ana vs Cleo|Cleo vs Ana)/ })).toBeVisible();
});

test('lists a finished competition in Stats', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 2);
  await playRound(competition, 1, [competition.entrants]);
  await competition.owner.post(`${competition.path}/finish`);

  const page = await openApp({ player: competition.entrants[1], path: '/stats' });

  await expect(page.getByRole('button', { name: /Friday Draft.*0W 1L 0D.*2nd/ })).toBeVisible();
});

test('leaves a competition out of Stats when it is outside the date range', async ({ backend, openApp }) => {
  const competition = await createNamedCompetition(backend, 2);
  await playRound(competition, 1, [competition.entrants]);
  await competition.owner.post(`${competition.path}/finish`);
  backend.clock.setNow('2027-05-01T12:00:00Z');
  const page = await openApp({ player: competition.entrants[1], path: '/stats' });
  const placingRow = page.getByRole('button', { name: /Friday Draft/ });
  await placingRow.waitFor();

  const responsePromise = page.waitForResponse(
    (response) => /stats\/competitions.*from/.test(response.url()) && response.request().method() === 'GET',
  );
  await openTab(page, '30 days');

  expect((await (await responsePromise).json()).items).toEqual([]);
});
