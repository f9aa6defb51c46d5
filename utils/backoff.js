const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** The exponential delay after `failureCount` consecutive failures. Jitter keeps devices from retrying in step. */
export function getBackoffDelay(failureCount) {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
