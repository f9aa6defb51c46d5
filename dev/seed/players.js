import { upsertAccount } from '../../backend/models/auth.js';
import { createProfile } from '../../backend/services/profile.js';

// Columns: handle, display name, home latitude, home longitude, location sharing, bio.
const PLAYERS = [
  ['mira', 'Mira Kowal', 51.51, -0.12, 'approximate', 'Euros on weeknights, minis at weekends.'],
  ['asha', 'Asha Rao', 51.54, -0.1, 'off', 'Happy to teach anything with birds in it.'],
  ['tom', 'Tom Okafor', 51.46, -0.14, 'approximate', 'Forever Keeper. Bring a pencil.'],
  ['jonas', 'Jonas Berg', 51.48, -0.2, 'exact', 'Heavy euros and bad puns.'],
  ['priya', 'Priya Nair', 51.56, -0.22, 'approximate', 'Drafts on Fridays, co-ops on Sundays.'],
  ['lena', 'Lena Fischer', 51.45, -0.02, 'approximate', 'Will always open the cursed door.'],
  ['noor', 'Noor Begum', 51.52, -0.06, 'off', 'New to London, looking for a regular table.'],
  ['dan', 'Dan Whitlock', 51.59, -0.02, 'approximate', 'Paints slowly, rolls ones quickly.'],
  ['kenji', 'Kenji Mori', 51.51, -0.3, 'approximate', 'Go, shogi and anything abstract.'],
  ['elif', 'Elif Demir', 51.41, -0.21, 'approximate', 'Commander most nights.'],
  ['ravi', 'Ravi Shah', 51.6, -0.15, 'off', 'Tournament regular and patient judge.'],
  ['sam', 'Sam Carter', 51.38, -0.09, 'approximate', 'Party games, please.'],
  ['greta', 'Greta Lindqvist', 52.52, 13.41, 'approximate', 'Berlin. Games in English or German.'],
  ['marcus', 'Marcus Reed', 41.88, -87.63, 'approximate', 'Chicago. Train games.'],
  ['yuki', 'Yuki Tanaka', 35.69, 139.7, 'approximate', 'Tokyo. Trick-taking fan.'],
];

export async function createDemoUser({ context, players }, fields) {
  const email = `${fields.handle}@example.com`;
  const account = await upsertAccount(context.database, { email, now: context.clock.getNow() });
  players[fields.handle] = await createProfile(context, { userId: account.id, fields });
}

export async function seedPlayers(scene) {
  scene.setClock(-240);
  for (const [handle, displayName, homeLat, homeLng, locationSharing, bio] of PLAYERS) {
    await createDemoUser(scene, { handle, displayName, homeLat, homeLng, locationSharing, bio, accountType: 'player' });
  }
}
