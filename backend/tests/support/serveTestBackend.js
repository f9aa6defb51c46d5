// The child process of tests/app/support/backendProcess.js. It ends when its parent disconnects.
import { startTestBackend } from './startTestBackend.js';

const backend = await startTestBackend();
process.send({ url: backend.url });
process.once('disconnect', () => backend.close());
