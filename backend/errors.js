/** A refusal that the client receives as `{error: code, message}`. `message` is shown to the user. */
export class RefusalError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export class ValidationError extends RefusalError {
  /** @param fields Messages by field name. The first one is also the message of the error. */
  constructor(fields, code = 'invalid_input') {
    super(400, code, Object.values(fields)[0]);
    this.fields = fields;
  }
}

export class UnauthenticatedError extends RefusalError {
  constructor(code = 'unauthenticated') {
    super(401, code, 'Sign in to continue');
  }
}

export class ForbiddenError extends RefusalError {
  constructor(code, message) {
    super(403, code, message);
  }
}

/** Missing, hidden and forbidden entities all get this response, so that it discloses nothing. */
export class NotAvailableError extends RefusalError {
  constructor() {
    super(404, 'not_available', 'Not available');
  }
}

export class ConflictError extends RefusalError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class RateLimitError extends RefusalError {
  constructor(message, code = 'rate_limited') {
    super(429, code, message);
  }
}

/** Returns `entity`, or throws `NotAvailableError` when a lookup found none. */
export function requireAvailable(entity) {
  if (!entity) {
    throw new NotAvailableError();
  }
  return entity;
}

/** For guards that return their refusal, or null, so that a response's `can…` fields can use them too. */
export function throwIfRefused(refusal) {
  if (refusal) {
    throw refusal;
  }
}
