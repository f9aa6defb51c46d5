import { findCatalogueGame } from '../../backend/services/collection/gameCatalogue.js';
import { confirmResults, saveResults } from '../../backend/services/results/recording.js';
import { createDemoSession } from './sessions.js';

const VENUE = { placeKind: 'address', address: 'The Lantern Rooms, Holborn', lat: 51.5174, lng: -0.1189 };
const RESULTS_BY_CODE = { W: 'win', L: 'loss', D: 'draw', U: 'unranked' };

// `handles` starts with the host. `plays` maps days ago to one code per handle; "-" is a no-show.
const HISTORIES = [
  {
    gameName: 'Azul',
    handles: ['jonas', 'mira', 'priya'],
    // prettier-ignore
    plays: {
      165: 'LWL', 151: 'WLL', 130: 'LWL', 116: 'LWL', 102: 'LLW', 88: 'LW-', 74: 'DDL', 67: 'LWL', 60: 'WLL',
      53: 'LWL', 46: 'W-L', 39: 'LWL', 32: 'LLW', 25: 'LWL', 18: 'WLL', 11: 'LWL', 4: 'LWL',
    },
  },
  {
    gameName: 'Kill Team',
    handles: ['mira', 'dan'],
    // prettier-ignore
    plays: {
      158: 'LW', 137: 'WL', 123: 'LW', 109: 'DD', 81: 'WL', 69: 'LW', 58: 'WL', 44: 'WL', 34: 'LW', 23: 'WL', 9: 'WL',
    },
  },
  {
    gameName: 'Magic: The Gathering',
    handles: ['elif', 'mira', 'ravi', 'kenji'],
    plays: { 144: 'WLLL', 95: 'LWLL', 72: 'LLWL', 56: 'LWL-', 42: 'W-LL', 28: 'LLLW', 21: 'LWLL', 14: 'WLLL' },
  },
  {
    gameName: 'Wingspan',
    handles: ['asha', 'mira', 'jonas', 'priya'],
    plays: { 127: 'WLLL', 85: 'LWLL', 63: 'WLLL', 37: 'DDLL', 27: 'LWLL', 16: 'WLLL' },
  },
  {
    gameName: 'Spirit Island',
    handles: ['priya', 'mira', 'asha'],
    plays: { 112: 'WWW', 49: 'WWW', 30: 'LLL', 7: 'WWW' },
  },
  {
    gameName: 'Call of Cthulhu',
    handles: ['tom', 'mira', 'lena', 'noor'],
    plays: { 54: 'UUUU', 40: 'UUUU', 26: 'UUU-', 12: 'UUUU' },
  },
  { gameName: 'Netrunner', handles: ['mira', 'ravi'], plays: { 98: 'LW', 65: 'WL', 35: 'WL', 20: 'LW' } },
  { gameName: 'Brass: Birmingham', handles: ['mira', 'jonas', 'lena'], plays: { 77: 'LWL', 48: 'WLL', 22: 'WLL' } },
];

function createPastSession(scene, { gameName, handles: [host, ...guests], daysAgo }) {
  scene.setClock(-daysAgo - 3);
  const { gameType } = findCatalogueGame(gameName);
  const when = { dayOffset: -daysAgo, time: '19:00' };
  return createDemoSession(scene, { ...VENUE, host, guests, when, gameName, gameType, maxSeats: 4 });
}

function saveCodedResults({ context, players }, { session, handles, codes }) {
  const results = handles.map((handle, index) => {
    const result = RESULTS_BY_CODE[codes[index]] ?? null;
    return { userId: players[handle].id, attended: result !== null, result };
  });
  return saveResults(context, { sessionId: session.id, hostId: session.hostUserId, results });
}

async function confirmAs({ context, players }, session, handles) {
  for (const handle of handles) {
    await confirmResults(context, { sessionId: session.id, userId: players[handle].id, revision: 1 });
  }
}

export async function seedFinalResults(scene) {
  for (const { gameName, handles, plays } of HISTORIES) {
    for (const [daysAgo, codes] of Object.entries(plays)) {
      const session = await createPastSession(scene, { gameName, handles, daysAgo: Number(daysAgo) });
      scene.setClock(1 - Number(daysAgo));
      await saveCodedResults(scene, { session, handles, codes });
      await confirmAs(scene, session, handles.slice(1));
    }
  }
}

/** One session whose result Mira must confirm, and one whose results she must record. */
export async function seedPendingResults(scene) {
  const handles = ['jonas', 'mira', 'priya'];
  const session = await createPastSession(scene, { gameName: 'Azul', handles, daysAgo: 2 });
  scene.setClock(-0.7);
  await saveCodedResults(scene, { session, handles, codes: 'LWL' });
  await confirmAs(scene, session, ['priya']);
  scene.sessions.toConfirm = session;

  scene.sessions.toRecord = await createPastSession(scene, {
    gameName: 'Cascadia',
    handles: ['mira', 'jonas', 'priya', 'dan'],
    daysAgo: 1,
  });
}
