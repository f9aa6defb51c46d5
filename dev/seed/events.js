import { createEvent } from '../../backend/services/events/publishing.js';
import { joinEventWaitlist } from '../../backend/services/events/registration.js';

// An event names a `store` or a `group`. Players enter in the listed order; those past the cap are waitlisted.
const EVENTS = {
  draft: {
    store: 'dicehall',
    entrants: ['ravi', 'kenji', 'elif', 'priya', 'sam', 'jonas', 'dan'],
    when: { dayOffset: 4, time: '18:30', hourCount: 4 },
    title: 'Booster Draft',
    kind: 'competition',
    gameName: 'Magic: The Gathering',
    gameType: 'card',
    entryCap: 16,
    description: 'Three Swiss rounds, best of three. Boosters and lands are provided; bring sleeves.',
  },
  paintAndTake: {
    store: 'dicehall',
    entrants: ['dan', 'jonas', 'mira'],
    when: { dayOffset: 7, time: '14:00' },
    title: 'Paint and take',
    kind: 'event',
    gameType: 'miniature',
    entryCap: 10,
    description: 'Pick a miniature, paint it with our help and take it home. Brushes and paints are on the table.',
  },
  catanQualifier: {
    store: 'dicehall',
    entrants: ['asha', 'priya', 'tom', 'lena', 'noor', 'sam', 'kenji', 'jonas', 'ravi'],
    when: { dayOffset: 13, time: '11:00', hourCount: 6 },
    title: 'Catan qualifier',
    kind: 'competition',
    gameName: 'Catan',
    gameType: 'board',
    entryCap: 8,
    description: 'Three rounds and a final. The winner goes on to the regional.',
  },
  netrunnerLesson: {
    store: 'topdeck',
    entrants: ['mira', 'elif', 'ravi', 'priya'],
    when: { dayOffset: -9, time: '19:00' },
    title: 'Learn to play Netrunner',
    kind: 'event',
    gameName: 'Netrunner',
    gameType: 'card',
    description: 'Teaching decks for both sides.',
  },
  commanderNight: {
    store: 'topdeck',
    entrants: ['elif', 'sam', 'ravi'],
    when: { dayOffset: 3, time: '18:00', hourCount: 4 },
    title: 'Commander night',
    kind: 'event',
    gameName: 'Magic: The Gathering',
    gameType: 'card',
    description: 'Casual pods all evening. We match decks by power level.',
  },
  killTeamOpen: {
    store: 'leadandbrush',
    entrants: ['dan', 'ravi', 'tom'],
    when: { dayOffset: 19, time: '10:00', hourCount: 8 },
    title: 'Kill Team Open',
    kind: 'competition',
    gameName: 'Kill Team',
    gameType: 'miniature',
    entryCap: 12,
    description: 'Three games, with a prize for the best-painted team.',
  },
  clubOpenEvening: {
    group: 'northernDice',
    entrants: ['asha', 'jonas', 'noor'],
    when: { dayOffset: 9, time: '19:00' },
    address: 'The Black Rook, Kentish Town',
    lat: 51.5503,
    lng: -0.1409,
    title: 'Club open evening',
    kind: 'event',
    gameType: 'board',
    entryCap: 30,
    description: 'Meet the club and try a game from our library. You don’t need to be a member.',
  },
  berlinNight: {
    store: 'spielkeller',
    entrants: ['greta'],
    when: { dayOffset: 8, time: '17:00', timezone: 'Europe/Berlin' },
    title: 'New releases night',
    kind: 'event',
    gameType: 'board',
    description: 'This season’s new games, taught by our staff.',
  },
  chicagoCup: {
    store: 'loopgames',
    entrants: ['marcus'],
    when: { dayOffset: 11, time: '13:00', hourCount: 6, timezone: 'America/Chicago' },
    title: 'Ticket to Ride Cup',
    kind: 'competition',
    gameName: 'Ticket to Ride',
    gameType: 'board',
    entryCap: 24,
    description: 'Two-player games on the original map.',
  },
};

/** The posting user, and the fields that name the organiser and default the place to the store's. */
function resolveOrganiser({ stores, groups }, { store, group }) {
  if (store) {
    const { id, ownerUserId, address, lat, lng } = stores[store];
    return { creatorId: ownerUserId, organiserKind: 'store', organiserId: id, address, lat, lng };
  }
  const { id, members } = groups[group];
  return { creatorId: members[0].user.id, organiserKind: 'group', organiserId: id };
}

export async function seedEvents(scene) {
  const { context, players } = scene;
  scene.events = {};

  for (const [key, { store, group, entrants, when, ...details }] of Object.entries(EVENTS)) {
    scene.setClock(when.dayOffset - 21);
    const { creatorId, ...organiserFields } = resolveOrganiser(scene, { store, group });
    const fields = { ...organiserFields, ...details, ...scene.getLocalTimes(when) };
    const event = await createEvent(context, { creatorId, fields });
    for (const entrant of entrants) {
      await joinEventWaitlist(context, { eventId: event.id, userId: players[entrant].id });
    }
    scene.events[key] = event;
  }
}
