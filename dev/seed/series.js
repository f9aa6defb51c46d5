import { joinSession } from '../../backend/services/sessions/attendance.js';
import { inviteToSession } from '../../backend/services/sessions/invitations.js';
import { createDemoSession } from './sessions.js';

/** A fortnightly campaign that mira attends, and a waitlist for the full Commander session. */
export async function seedSeries(scene) {
  const { context, players, sessions } = scene;
  scene.setClock(-1);

  sessions.gloomhaven = await createDemoSession(scene, {
    host: 'jonas',
    guests: ['mira', 'priya'],
    when: { dayOffset: 7, time: '19:00' },
    recurrence: { intervalWeeks: 2, occurrenceCount: 6 },
    placeKind: 'address',
    address: 'The Lantern Room, 12 Wharf Lane, Fulham',
    lat: 51.4791,
    lng: -0.1954,
    gameName: 'Gloomhaven',
    gameType: 'board',
    maxSeats: 4,
    description: 'One scenario a fortnight. There’s a spare mercenary if you can only make some dates.',
  });
  await joinSession(context, { sessionId: sessions.gloomhaven.otherDates[0].id, userId: players.mira.id });
  await inviteToSession(context, {
    sessionId: sessions.gloomhaven.id,
    hostId: players.jonas.id,
    userIds: [players.dan.id],
    scope: 'series',
  });

  for (const player of [players.priya, players.mira]) {
    await joinSession(context, { sessionId: sessions.commander.id, userId: player.id, acceptsWaitlist: true });
  }
}
