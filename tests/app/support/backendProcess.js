import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs a test backend in a child process, because Jest's React Native environment cannot load the server. */
export async function startBackendProcess() {
  const child = fork(path.join(__dirname, '../../../backend/tests/support/serveTestBackend.js'), { execArgv: [] });
  const [{ url }] = await once(child, 'message');

  return {
    url,
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
