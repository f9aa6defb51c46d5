import { createPlayer } from '../../backend/tests/support/players.js';
import { playSession } from '../../backend/tests/support/results.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getFigure = (scope, name) => scope.getByRole('group', { name, exact: true });

/** `player` beats `opponent` at Azul on 4 March and loses at Root on 11 March. */
async function createTwoGameHistory(backend) {
  const player = await createPlayer(backend);
  const opponent = await createPlayer(backend, { displayName: 'Tom Reed' });
  const players = [player, opponent];
  await playSession(backend, { players, outcomes: ['win', 'loss'], gameName: 'Azul', date: '2027-03-04' });
  await playSession(backend, { players, outcomes: ['loss', 'win'], gameName: 'Root', date: '2027-03-11' });
  return { player, opponent };
}

test('Stats is empty before the first final session', async ({ backend, openApp }) => {
  const page = await openApp({ player: await createPlayer(backend) });

  await openTab(page, 'Profile');
  await pressButton(page, /^Stats/);

  await expect(getVisibleText(page, 'Play and record a session to see stats.')).toBeVisible();
});

test('final sessions count overall and per game', async ({ backend, openApp }) => {
  const { player } = await createTwoGameHistory(backend);

  const page = await openApp({ player, path: '/stats' });

  await expect(getFigure(page, 'Win rate: 50%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Azul 1W 0L 0D 100%' })).toBeVisible();
});

test('a game’s page shows only that game and its history', async ({ backend, openApp }) => {
  const { player } = await createTwoGameHistory(backend);
  const page = await openApp({ player, path: '/stats' });

  await pressButton(page, /^Azul/);

  await expect(getFigure(page, 'Win rate: 100%')).toBeVisible();
  await expect(page.getByRole('button', { name: /4 Mar.*Azul/i })).toBeVisible();
});

test('a custom range includes its last day and excludes later sessions', async ({ backend, openApp }) => {
  const { player } = await createTwoGameHistory(backend);
  const page = await openApp({ player, path: '/stats' });

  await openTab(page, 'Custom');
  await page.getByLabel('To date').fill('2027-03-04');

  await expect(getFigure(page, 'Played: 1')).toBeVisible();
});

test('Stats opens the head-to-head record by game', async ({ backend, openApp }) => {
  const { player } = await createTwoGameHistory(backend);
  const page = await openApp({ player, path: '/stats' });

  await pressButton(page, 'Tom Reed 1W 1L 0D');

  await expect(page.getByRole('dialog', { name: 'You vs Tom Reed' })).toContainText(/Root\s*0W 1L 0D/);
});

test('another player’s profile counts a shared win as played together', async ({ backend, openApp }) => {
  const { player, opponent } = await createTwoGameHistory(backend);
  await playSession(backend, { players: [player, opponent], outcomes: ['win', 'win'], date: '2027-03-18' });

  const page = await openApp({ player, path: `/users/${opponent.id}` });

  await expect(getFigure(page, 'You won: 1')).toBeVisible();
  await expect(getVisibleText(page, '3 games · 1 won or lost together')).toBeVisible();
});
