import { createGroup } from '../../backend/services/groups/management.js';
import { approveMember, joinGroup } from '../../backend/services/groups/membership.js';
import { createDemoSession } from './sessions.js';

const GROUPS = {
  northernDice: {
    organiser: 'mira',
    members: ['asha', 'jonas', 'priya', 'dan', 'ravi'],
    requesters: ['noor', 'kenji'],
    name: 'Northern Dice Club',
    kind: 'club',
    joinPolicy: 'approval',
    lat: 51.55,
    lng: -0.14,
    gameTypes: ['board', 'miniature'],
    gameNames: ['Brass: Birmingham', 'Azul', 'Kill Team', 'Catan'],
    description: 'Long games and a friendly ladder, every Tuesday above the pub. New faces are always welcome.',
  },
  storytellers: {
    organiser: 'tom',
    members: ['lena', 'mira', 'noor', 'sam'],
    name: 'South London Storytellers',
    kind: 'group',
    joinPolicy: 'open',
    lat: 51.47,
    lng: -0.07,
    gameTypes: ['roleplaying'],
    gameNames: ['Call of Cthulhu', 'Mothership', 'Dungeons & Dragons'],
    description: 'One-shots and short campaigns. No experience needed, and we always have spare dice.',
  },
  sundayMeeples: {
    organiser: 'asha',
    members: ['priya', 'sam', 'noor', 'jonas', 'lena', 'elif'],
    name: 'Sunday Meeples',
    kind: 'group',
    joinPolicy: 'open',
    lat: 51.53,
    lng: -0.07,
    gameTypes: ['board', 'card'],
    gameNames: ['Wingspan', 'Cascadia', 'The Crew'],
    description: 'Coffee, cake and anything under 90 minutes. Come alone and we’ll find you a table.',
  },
  goClub: {
    organiser: 'kenji',
    members: ['ravi'],
    name: 'West London Go Club',
    kind: 'club',
    joinPolicy: 'approval',
    lat: 51.51,
    lng: -0.27,
    gameTypes: ['board', 'other'],
    gameNames: ['Go', 'Shogi'],
    description: 'Teaching games at six, rated games at seven. All strengths are welcome.',
  },
  berlin: {
    organiser: 'greta',
    name: 'Brettspiel Berlin',
    kind: 'group',
    joinPolicy: 'open',
    lat: 52.5,
    lng: 13.42,
    gameTypes: ['board'],
    gameNames: ['Ark Nova', 'Catan'],
    description: 'A weekly table in Kreuzberg, in English and German.',
  },
  tokyo: {
    organiser: 'yuki',
    name: 'Tokyo Trick-Takers',
    kind: 'club',
    joinPolicy: 'open',
    lat: 35.68,
    lng: 139.73,
    gameTypes: ['card'],
    gameNames: ['The Crew', 'Cat in the Box'],
    description: 'A new small-box card game every week.',
  },
};

const SESSIONS_BY_GROUP = {
  northernDice: {
    host: 'jonas',
    guests: ['dan', 'ravi'],
    when: { dayOffset: 8, time: '18:30' },
    address: 'The Grafton Arms, Kentish Town',
    gameName: 'Terraforming Mars',
    gameType: 'board',
    maxSeats: 5,
  },
  sundayMeeples: {
    host: 'priya',
    guests: ['sam', 'elif'],
    when: { dayOffset: 6, time: '14:00' },
    address: 'Crumb Café, Haggerston',
    gameName: 'Cascadia',
    gameType: 'board',
    maxSeats: 4,
  },
};

export async function seedGroups(scene) {
  const { context, players } = scene;
  scene.groups = {};

  for (const [key, { organiser, members = [], requesters = [], ...fields }] of Object.entries(GROUPS)) {
    scene.setClock(-180);
    const organiserId = players[organiser].id;
    const group = await createGroup(context, { creatorId: organiserId, fields });
    for (const member of members) {
      await joinGroup(context, { groupId: group.id, userId: players[member].id });
      await approveMember(context, { groupId: group.id, organiserId, userId: players[member].id });
    }

    scene.setClock(-0.5);
    for (const requester of requesters) {
      await joinGroup(context, { groupId: group.id, userId: players[requester].id });
    }
    scene.groups[key] = group;
  }

  for (const [key, session] of Object.entries(SESSIONS_BY_GROUP)) {
    const { id: groupId, lat, lng } = scene.groups[key];
    await createDemoSession(scene, { ...session, groupId, placeKind: 'address', lat, lng });
  }
}
