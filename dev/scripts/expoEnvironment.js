import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Lets Expo's CLI run without a network or a terminal. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
