import { WEEKDAYS } from '@tablemoot/schemas/stores';
import sql from 'sql-template-tag';
import { followStore } from '../../backend/services/stores/following.js';
import { createStore } from '../../backend/services/stores/management.js';
import { createDemoUser } from './players.js';

/** The same period on every day but those in `exceptions`. */
function buildHours(period, exceptions) {
  return { ...Object.fromEntries(WEEKDAYS.map((day) => [day, [period]])), ...exceptions };
}

// Keyed by the owner's handle.
const STORES = {
  dicehall: {
    name: 'Dice Hall',
    address: '14 Mill Lane, Clerkenwell',
    lat: 51.5246,
    lng: -0.1049,
    hours: buildHours(['10:00', '23:00'], {
      wed: [],
      fri: [['10:00', '02:00']],
      sat: [
        ['10:00', '13:00'],
        ['14:00', '01:00'],
      ],
    }),
    gameTypes: ['board', 'card', 'miniature'],
    privatePhone: '020 7946 0114',
    isVerified: true,
    followers: ['mira', 'asha', 'jonas', 'priya', 'dan', 'elif', 'ravi', 'kenji', 'noor'],
  },
  topdeck: {
    name: 'Top Deck Cards',
    address: '88 Arch Parade, Brixton',
    lat: 51.4627,
    lng: -0.1146,
    hours: buildHours(['12:00', '22:00'], { sun: [['11:00', '17:00']] }),
    gameTypes: ['card'],
    isVerified: true,
    followers: ['elif', 'priya', 'ravi', 'sam'],
  },
  leadandbrush: {
    name: 'Lead & Brush',
    address: '5 Foundry Walk, Stratford',
    lat: 51.5432,
    lng: -0.0018,
    hours: buildHours(['11:00', '19:00'], { mon: [], tue: [], thu: [['11:00', '22:30']] }),
    gameTypes: ['miniature', 'roleplaying'],
    isVerified: true,
    followers: ['mira', 'dan', 'tom'],
  },
  lanterncafe: {
    name: 'The Lantern Café',
    address: '31 Wharf Road, Hammersmith',
    lat: 51.4931,
    lng: -0.2262,
    hours: buildHours(['09:00', '22:00']),
    gameTypes: ['board', 'roleplaying', 'other'],
    followers: ['jonas', 'lena'],
  },
  spielkeller: {
    name: 'Spielkeller',
    address: 'Kastanienweg 12, Berlin',
    lat: 52.5371,
    lng: 13.4102,
    hours: buildHours(['11:00', '20:00'], { sun: [] }),
    gameTypes: ['board', 'card'],
    isVerified: true,
    followers: ['greta'],
  },
  loopgames: {
    name: 'Loop Games',
    address: '220 Switchyard Avenue, Chicago',
    lat: 41.8862,
    lng: -87.6481,
    hours: buildHours(['12:00', '00:00']),
    gameTypes: ['board', 'card', 'roleplaying'],
    followers: ['marcus'],
  },
};

export async function seedStores(scene) {
  const { context, players } = scene;
  scene.stores = {};
  scene.setClock(-200);

  for (const [handle, { isVerified = false, followers, ...fields }] of Object.entries(STORES)) {
    const home = { homeLat: fields.lat, homeLng: fields.lng };
    await createDemoUser(scene, { handle, displayName: fields.name, accountType: 'store', ...home });
    const store = await createStore(context, { ownerId: players[handle].id, fields });
    // Moderators verify stores in the database, so there is no service to call.
    await context.database.execute(sql`UPDATE stores SET is_verified = ${isVerified} WHERE id = ${store.id}`);
    for (const follower of followers) {
      await followStore(context, { storeId: store.id, userId: players[follower].id });
    }
    scene.stores[handle] = store;
  }
}
