import pino from 'pino';

/** Omits an error's other properties: PostgreSQL and SMTP errors carry row values and email addresses in them. */
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
