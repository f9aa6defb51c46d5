import { TZDate } from '@date-fns/tz';
import { format, subHours } from 'date-fns';
import { setPlayerState } from '../../backend/services/competitions/checkIn.js';
import { finishCompetition, saveMatchResult } from '../../backend/services/competitions/results.js';
import { pairRound } from '../../backend/services/competitions/rounds.js';
import { createEvent } from '../../backend/services/events/publishing.js';
import { registerForEvent } from '../../backend/services/events/registration.js';

// A round lists its tables as `[playerA, playerB, winsA, winsB, draws?]`. A table without a score is still playing.
const FINISHED_COMPETITION = {
  store: 'topdeck',
  title: 'Netrunner store championship',
  gameName: 'Netrunner',
  gameType: 'card',
  description: 'Three Swiss rounds. Bring a Corp and a Runner deck.',
  rounds: [
    [['mira', 'sam', 2, 0], ['elif', 'dan', 2, 1], ['ravi', 'priya', 2, 0], ['kenji']],
    [['mira', 'kenji', 2, 1], ['ravi', 'elif', 2, 1], ['priya', 'dan', 1, 1, 1], ['sam']],
    [['ravi', 'mira', 2, 1], ['elif', 'priya', 2, 0], ['kenji', 'sam', 2, 0], ['dan']],
  ],
};

const RUNNING_COMPETITION = {
  store: 'dicehall',
  title: '7 Wonders Duel Cup',
  gameName: '7 Wonders Duel',
  gameType: 'board',
  description: 'Four Swiss rounds, best of three. Copies of the game are provided.',
  rounds: [
    [['mira', 'dan', 2, 1], ['sam', 'noor', 2, 0], ['asha', 'tom', 2, 0], ['kenji', 'jonas', 2, 1], ['lena']],
    [['asha', 'kenji', 2, 1], ['mira', 'sam'], ['lena', 'jonas'], ['dan', 'tom', 1, 1, 1], ['noor']],
  ],
};

async function playRound({ context, players }, { organiser, roundNumber, tables }) {
  const pairings = tables.map(([a, b]) => ({ playerAId: players[a].id, playerBId: players[b]?.id ?? null }));
  const { matches } = await pairRound(context, { ...organiser, roundNumber, pairings });
  for (const [index, [, , winsA, winsB, draws = 0]] of tables.entries()) {
    if (winsA !== undefined) {
      await saveMatchResult(context, { ...organiser, matchId: matches[index].id, result: { winsA, winsB, draws } });
    }
  }
}

async function runCompetition(scene, { store, rounds, ...details }, when) {
  const { context, players, stores } = scene;
  const { id: storeId, ownerUserId, address, lat, lng } = stores[store];
  scene.setClock(when.dayOffset - 14);
  const posting = { kind: 'competition', organiserKind: 'store', organiserId: storeId, address, lat, lng };
  const fields = { ...posting, ...details, ...scene.getLocalTimes(when), entryCap: 16 };
  const event = await createEvent(context, { creatorId: ownerUserId, fields });
  const organiser = { eventId: event.id, organiserId: ownerUserId };

  for (const handle of rounds[0].flatMap((table) => table.slice(0, 2))) {
    await registerForEvent(context, { eventId: event.id, userId: players[handle].id });
    await setPlayerState(context, { ...organiser, userId: players[handle].id, state: 'checkedIn' });
  }
  context.clock.setNow(event.startAt);
  for (const [index, tables] of rounds.entries()) {
    await playRound(scene, { organiser, roundNumber: index + 1, tables });
  }
  return organiser;
}

/** On the hour, one to two hours ago, which can be yesterday. */
function getRecentStart(scene) {
  scene.setClock(0);
  const now = new TZDate(scene.context.clock.getNow(), 'Europe/London');
  const start = subHours(now, 1);
  return { dayOffset: start.getDate() === now.getDate() ? 0 : -1, time: format(start, 'HH:00'), hourCount: 6 };
}

export async function seedCompetitions(scene) {
  const finished = await runCompetition(scene, FINISHED_COMPETITION, { dayOffset: -5, time: '18:30', hourCount: 4 });
  await finishCompetition(scene.context, finished);
  const running = await runCompetition(scene, RUNNING_COMPETITION, getRecentStart(scene));
  scene.competitionIds = { finished: finished.eventId, running: running.eventId };
}
