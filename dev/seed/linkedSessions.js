import { inviteToSession } from '../../backend/services/sessions/invitations.js';
import { createDemoSession } from './sessions.js';

/** A session at a store, a group's session, and a private one that mira is invited to. Runs after `seedCommunity`. */
export async function seedLinkedSessions(scene) {
  const { context, players, sessions, stores, groups } = scene;
  const atDiceHall = { placeKind: 'store', storeId: stores.dicehall.id };
  scene.setClock(-0.5);

  sessions.netrunner = await createDemoSession(scene, {
    host: 'ravi',
    guests: ['kenji'],
    when: { dayOffset: 3, time: '18:30' },
    ...atDiceHall,
    gameName: 'Netrunner',
    gameType: 'card',
    maxSeats: 6,
    experienceLevel: 'beginners',
    description: 'Loan decks at the big table by the window.',
  });

  sessions.clubNight = await createDemoSession(scene, {
    host: 'mira',
    guests: ['asha', 'ravi'],
    when: { dayOffset: 11, time: '19:00' },
    ...atDiceHall,
    groupId: groups.northernDice.id,
    gameName: 'Catan',
    gameType: 'board',
    maxSeats: 6,
  });

  sessions.root = await createDemoSession(scene, {
    host: 'priya',
    guests: [],
    when: { dayOffset: 13, time: '15:00' },
    placeKind: 'private',
    address: '18 Fern Terrace, Camden',
    lat: 51.5421,
    lng: -0.1452,
    visibility: 'private',
    gameName: 'Root',
    gameType: 'board',
    maxSeats: 4,
    description: 'Factions drafted on the day. The cats are taken.',
  });
  await inviteToSession(context, {
    sessionId: sessions.root.id,
    hostId: players.priya.id,
    userIds: [players.mira.id, players.asha.id],
  });
}
