import { runScheduledJobs } from '../../backend/jobs/runScheduledJobs.js';
import { seedChat } from './chat.js';
import { seedCommunity } from './community.js';
import { seedCompetitions } from './competitions.js';
import { seedLinkedSessions } from './linkedSessions.js';
import { seedNotifications } from './notifications.js';
import { seedPlayers } from './players.js';
import { seedRecord } from './record.js';
import { createScene } from './scene.js';
import { seedSeries } from './series.js';
import { seedSessions } from './sessions.js';

const SEED_STEPS = [
  seedPlayers,
  seedRecord,
  seedSessions,
  seedSeries,
  seedCommunity,
  seedLinkedSessions,
  seedCompetitions,
  seedChat,
];

// Months of history are created in seconds, which the daily limits would refuse.
const UNLIMITED_RATE_LIMITER = { async consume() {} };

/** Creates the demo scene through the real services, dated from the present time of `context.clock`. */
export async function seedScene(context) {
  const scene = createScene({ ...context, rateLimiter: UNLIMITED_RATE_LIMITER });
  for (const runSeedStep of SEED_STEPS) {
    await runSeedStep(scene);
  }
  scene.setClock(0);
  await runScheduledJobs(context);
  await seedNotifications(scene);
  return scene;
}
