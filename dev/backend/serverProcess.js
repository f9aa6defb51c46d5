import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { DEFAULT_RATE_LIMITS } from '../../backend/config/rateLimits.js';
import { readConfig } from '../../backend/config/readConfig.js';

const SERVER_PATH = fileURLToPath(new URL('../../backend/server.js', import.meta.url));

// The limits are raised, not removed, so that each request still pays for its counter.
const RAISED_RATE_LIMITS = Object.keys(DEFAULT_RATE_LIMITS).map((name) => `${name}=1000000000`);

/**
 * Starts the production entry point on a free loopback port. Rejects with its error output when it exits instead.
 * `onLogLine` receives every log line after the one that announces the port.
 */
export async function startServerProcess({ databaseUrl, smtpUrl = 'smtp://127.0.0.1:1', onLogLine }) {
  const environment = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: 'child-process-secret-never-used-in-production',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'hello@tablemoot.test',
    PUBLIC_URL: 'http://127.0.0.1',
    RATE_LIMITS: RAISED_RATE_LIMITS.join(),
  };
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit').then(([exitCode]) => exitCode);

  const port = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) =>
      line.includes('Backend listening') ? resolve(JSON.parse(line).port) : onLogLine(line),
    );
    exit.then(async (exitCode) => reject(new Error(`server.js exited with code ${exitCode}: ${await errorOutput}`)));
  });
  errorOutput.then((output) => output && onLogLine(output));

  return {
    url: `http://127.0.0.1:${port}`,
    config: readConfig(environment),
    pid: child.pid,
    /** Resolves to the exit code, which is null when the signal ended the process. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
