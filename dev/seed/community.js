import { seedEvents } from './events.js';
import { seedGroups } from './groups.js';
import { seedStores } from './stores.js';

/** Adds `scene.stores`, `scene.groups` and `scene.events`, each keyed by a short name. */
export async function seedCommunity(scene) {
  await seedStores(scene);
  await seedGroups(scene);
  await seedEvents(scene);
}
