import { execFileSync } from 'node:child_process';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

/** Runs Expo's CLI to completion and returns its standard output. */
export function runExpo(commandArguments, { directory, environment }) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
