import { getDevDatabaseUrl } from './backend/databases.js';
import { startDevBackend } from './backend/startDevBackend.js';

const { PORT, HOST = '127.0.0.1', PUBLIC_URL = `http://localhost:${PORT ?? 4000}`, RATE_LIMITS } = process.env;

const backend = await startDevBackend({
  environment: { DATABASE_URL: getDevDatabaseUrl(), PORT, HOST, PUBLIC_URL, RATE_LIMITS },
  onMail: (mail) => console.log(`Email to ${mail.to}: ${mail.subject}`),
});
backend.startJobs();
console.log(`Dev backend listening on ${backend.url}`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => backend.close());
}
