import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { findCatalogueGame } from '../../backend/services/collection/gameCatalogue.js';
import { saveCollectionItem } from '../../backend/services/collection/items.js';
import { acceptFriendRequest, requestFriendship } from '../../backend/services/friends.js';
import { inviteToSession } from '../../backend/services/sessions/invitations.js';
import { seedFinalResults, seedPendingResults } from './results.js';
import { createDemoSession } from './sessions.js';

const FRIENDS_BY_HANDLE = {
  mira: ['asha', 'tom', 'jonas', 'priya', 'lena', 'dan', 'elif', 'greta'],
  asha: ['jonas', 'priya', 'tom'],
  tom: ['lena', 'noor'],
  elif: ['ravi', 'kenji', 'sam'],
};

// Catalogue names, separated by "|". The last one is added most recently.
const COLLECTIONS_BY_HANDLE = {
  mira: `Catan|Carcassonne|Ticket to Ride|Pandemic|Chess|Patchwork|Splendor|Scythe|Root|Everdell|Concordia|Agricola|
    Spirit Island|Ark Nova|Sky Team|7 Wonders Duel|Terraforming Mars|Cascadia|Dominion|Jaipur|Hanabi|Love Letter|Scout|
    The Crew|Skull King|Magic: The Gathering|Warhammer 40,000|Necromunda|Blood Bowl|Gaslands|Call of Cthulhu|
    Blades in the Dark|Dungeons & Dragons|Codenames|Just One|Crokinole|Brass: Birmingham|Wingspan|Mothership|Netrunner|
    Kill Team|Azul`,
  asha: 'Azul|Parks|Calico|Cascadia|Harmonies|Everdell|Sushi Go!|Just One|Wyrmspan|Wingspan',
  tom: 'Mansions of Madness|Fiasco|Vaesen|Delta Green|Mothership|Dungeons & Dragons|Call of Cthulhu',
  jonas: 'Azul|Barrage|Gaia Project|Food Chain Magnate|Power Grid|Tichu|Brass: Birmingham',
  priya: 'Pandemic|Spirit Island|The Crew|Flesh and Blood|Netrunner|Magic: The Gathering',
  lena: 'Betrayal at House on the Hill|Mysterium|MÖRK BORG|Arkham Horror: The Card Game',
  noor: 'Carrom|Ticket to Ride|Codenames',
  dan: 'Warhammer 40,000|Bolt Action|Frostgrave|Blood Bowl|Kill Team',
  kenji: 'Hive|Onitama|Mahjong|Shogi|Go',
  elif: 'Disney Lorcana|Star Realms|Magic: The Gathering',
  ravi: 'Chess|Catan|Netrunner|Magic: The Gathering',
  sam: 'Wavelength|Monikers|Skull|Blood on the Clocktower|Crokinole',
  greta: 'Skat|Bohnanza|El Grande|Carcassonne',
  marcus: 'Acquire|Brass: Lancashire|Ticket to Ride',
  yuki: 'Scout|Skull King|The Crew',
};

const OWN_NOTES_BY_GAME = {
  Wingspan: 'With the Europe expansion',
  Root: 'Lent to Jonas',
  'Kill Team': 'Two painted teams and the ruins terrain',
};

function getPair({ players }, handle, otherHandle) {
  return { userId: players[handle].id, otherUserId: players[otherHandle].id };
}

async function seedFriendships(scene) {
  scene.setClock(-230);
  for (const [handle, friendHandles] of Object.entries(FRIENDS_BY_HANDLE)) {
    for (const friendHandle of friendHandles) {
      await requestFriendship(scene.context, getPair(scene, handle, friendHandle));
      await acceptFriendRequest(scene.context, getPair(scene, friendHandle, handle));
    }
  }
}

async function seedCollections({ context, players, setClock }) {
  for (const [handle, names] of Object.entries(COLLECTIONS_BY_HANDLE)) {
    for (const [index, name] of names.split('|').entries()) {
      setClock(-220 + index * 4);
      const game = findCatalogueGame(name);
      const item = { ...game, note: handle === 'mira' ? OWN_NOTES_BY_GAME[game.name] : null };
      await saveCollectionItem(context, { userId: players[handle].id, itemId: randomUUID(), item });
    }
  }
}

async function seedRestrictedSessions(scene) {
  const { context, players, sessions } = scene;
  sessions.spiritIsland = await createDemoSession(scene, {
    host: 'priya',
    guests: [],
    when: { dayOffset: 7, time: '15:00', hourCount: 4 },
    placeKind: 'private',
    address: '31 Alder Walk, Cricklewood',
    lat: 51.5583,
    lng: -0.2171,
    gameName: 'Spirit Island',
    gameType: 'board',
    visibility: 'private',
    maxSeats: 4,
    description: 'We lost to England last time. Not again.',
  });
  await inviteToSession(context, {
    sessionId: sessions.spiritIsland.id,
    hostId: players.priya.id,
    userIds: [players.mira.id, players.asha.id],
  });

  sessions.gaiaProject = await createDemoSession(scene, {
    host: 'jonas',
    guests: ['asha'],
    when: { dayOffset: 8, time: '18:30', hourCount: 4 },
    placeKind: 'address',
    address: 'The Boathouse, Fulham',
    lat: 51.4702,
    lng: -0.2113,
    gameName: 'Gaia Project',
    gameType: 'board',
    visibility: 'friends',
    maxSeats: 4,
    experienceLevel: 'experienced',
  });
}

/** Months of history would otherwise leave hundreds of unread notifications. */
function markOldNotificationsRead({ context, setClock }) {
  setClock(-2);
  return context.database.execute(sql`
    UPDATE notifications SET is_read = true WHERE created_at < ${context.clock.getNow()}`);
}

export async function seedRecord(scene) {
  await seedFriendships(scene);
  await seedCollections(scene);
  await seedFinalResults(scene);
  await seedPendingResults(scene);
  await markOldNotificationsRead(scene);

  scene.setClock(-0.2);
  await seedRestrictedSessions(scene);
  await requestFriendship(scene.context, getPair(scene, 'noor', 'mira'));
  await requestFriendship(scene.context, getPair(scene, 'mira', 'kenji'));
}
