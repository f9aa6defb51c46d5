import { approveAttendee, joinSession } from '../../backend/services/sessions/attendance.js';
import { createSession } from '../../backend/services/sessions/hosting.js';

const PLACES = {
  ashaHome: { placeKind: 'private', address: '27 Linden Mews, Islington', lat: 51.5412, lng: -0.1013 },
  tomHome: { placeKind: 'private', address: '9 Orchard Row, Clapham', lat: 51.4622, lng: -0.1391 },
  miraHome: { placeKind: 'private', address: '4 Tinder Yard, Bloomsbury', lat: 51.5221, lng: -0.1268 },
  foundry: { placeKind: 'address', address: 'The Foundry, 3 Kiln Street, Bermondsey', lat: 51.4975, lng: -0.0712 },
  library: { placeKind: 'address', address: 'Canal Library, Paddington', lat: 51.5188, lng: -0.1812 },
  pub: { placeKind: 'address', address: 'The Three Meeples, Hackney', lat: 51.5475, lng: -0.0423 },
  berlin: { placeKind: 'address', address: 'Würfelcafé, Berlin', lat: 52.5145, lng: 13.4532 },
  chicago: { placeKind: 'address', address: 'Lakeside Hall, Chicago', lat: 41.9103, lng: -87.6412 },
  tokyo: { placeKind: 'address', address: 'Koma Café, Tokyo', lat: 35.7021, lng: 139.7712 },
};

const SESSIONS = {
  wingspan: {
    host: 'asha',
    guests: ['jonas', 'priya'],
    when: { dayOffset: 1, time: '19:00' },
    ...PLACES.ashaHome,
    gameName: 'Wingspan',
    gameType: 'board',
    maxSeats: 5,
    experienceLevel: 'beginners',
    description: 'Base game plus Europe. I’ll teach from 19:00, so come even if you’ve never played. There’s a cat.',
  },
  cthulhu: {
    host: 'tom',
    guests: ['lena', 'noor', 'mira'],
    when: { dayOffset: 2, time: '18:30', hourCount: 4 },
    ...PLACES.tomHome,
    gameName: 'Call of Cthulhu',
    gameType: 'roleplaying',
    maxSeats: 5,
    description: 'The lighthouse, part three. Ready-made investigators for anyone new.',
  },
  killTeam: {
    host: 'mira',
    guests: ['dan'],
    when: { dayOffset: 5, time: '11:00', hourCount: 5 },
    ...PLACES.foundry,
    gameName: 'Kill Team',
    gameType: 'miniature',
    maxSeats: 4,
    experienceLevel: 'experienced',
    description: 'Two tables of terrain are booked. Unpainted teams are fine.',
  },
  commander: {
    host: 'elif',
    guests: ['ravi', 'kenji', 'sam'],
    when: { dayOffset: 6, time: '14:00' },
    ...PLACES.pub,
    gameName: 'Magic: The Gathering',
    gameType: 'card',
    maxSeats: 4,
    description: 'A casual Commander pod.',
  },
  brass: {
    host: 'mira',
    guests: ['jonas'],
    requesters: ['kenji', 'sam'],
    when: { dayOffset: 9, time: '18:00' },
    ...PLACES.miraHome,
    gameName: 'Brass: Birmingham',
    gameType: 'board',
    maxSeats: 4,
    description: 'Soup at six, canals at half past.',
  },
  go: {
    host: 'kenji',
    guests: [],
    when: { dayOffset: 3, time: '17:30' },
    ...PLACES.library,
    gameName: 'Go',
    gameType: 'board',
    maxSeats: 8,
    experienceLevel: 'beginners',
    description: 'Small boards for first games.',
  },
  crokinole: {
    host: 'sam',
    guests: ['noor', 'lena'],
    when: { dayOffset: 4, time: '19:30' },
    ...PLACES.pub,
    gameName: 'Crokinole',
    gameType: 'other',
    maxSeats: 6,
  },
  berlin: {
    host: 'greta',
    guests: [],
    when: { dayOffset: 3, time: '19:00', timezone: 'Europe/Berlin' },
    ...PLACES.berlin,
    gameName: 'Carcassonne',
    gameType: 'board',
    maxSeats: 5,
  },
  chicago: {
    host: 'marcus',
    guests: [],
    when: { dayOffset: 4, time: '18:00', timezone: 'America/Chicago' },
    ...PLACES.chicago,
    gameName: 'Ticket to Ride',
    gameType: 'board',
    maxSeats: 5,
  },
  tokyo: {
    host: 'yuki',
    guests: [],
    when: { dayOffset: 5, time: '13:00', timezone: 'Asia/Tokyo' },
    ...PLACES.tokyo,
    gameName: 'The Crew',
    gameType: 'card',
    maxSeats: 4,
  },
};

/** `host`, `guests` and `requesters` are handles, and `when` goes to `scene.getLocalTimes`. */
export async function createDemoSession(scene, { host, guests, requesters = [], when, ...fields }) {
  const { context, players } = scene;
  const hostId = players[host].id;
  const session = await createSession(context, {
    hostId,
    fields: { visibility: 'public', ...scene.getLocalTimes(when), ...fields },
  });
  for (const handle of [...guests, ...requesters]) {
    await joinSession(context, { sessionId: session.id, userId: players[handle].id });
  }
  for (const handle of guests) {
    await approveAttendee(context, { sessionId: session.id, hostId, userId: players[handle].id });
  }
  return session;
}

export async function seedSessions(scene) {
  scene.setClock(-1);
  for (const [name, session] of Object.entries(SESSIONS)) {
    scene.sessions[name] = await createDemoSession(scene, session);
  }
}
