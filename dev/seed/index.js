import { runScheduledJobs } from '../../backend/jobs/runScheduledJobs.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { seedPlayers } from './players.js';
import { createScene } from './scene.js';
import { seedSessions } from './sessions.js';

const SEED_STEPS = [seedPlayers, seedSessions];

/** Creates the demo scene through the real services, dated from today. */
export async function seedDemoData(databaseUrl) {
  const backend = await startDevBackend({
    environment: { DATABASE_URL: databaseUrl, PORT: '0', RATE_LIMITS: 'creations=10000,contacts=10000,messages=10000' },
  });
  try {
    const scene = createScene(backend.context);
    for (const runSeedStep of SEED_STEPS) {
      await runSeedStep(scene);
    }
    scene.setClock(0);
    await runScheduledJobs(backend.context);
  } finally {
    await backend.close();
  }
}
