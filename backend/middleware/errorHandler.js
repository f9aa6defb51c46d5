import { ZodError } from 'zod';
import { RefusalError, ValidationError } from '../errors.js';

function toRefusal(error) {
  if (error instanceof RefusalError) {
    return error;
  }
  if (error instanceof ZodError) {
    const fields = {};
    for (const issue of error.issues) {
      fields[issue.path.join('.') || 'body'] ??= issue.message;
    }
    return new ValidationError(fields);
  }
  // Express and its body parser set `status` on the errors that a client caused.
  if (error.status === 413) {
    return new RefusalError(413, 'too_large', 'That is more than the 100 KB limit');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ValidationError({ body: 'The request could not be read' });
  }
  return null;
}

/** Maps any error to a status and an `{error, message, fields?}` body, and logs the unexpected ones. */
export function describeError({ logger }, error) {
  const refusal = toRefusal(error);
  if (!refusal) {
    logger.error(error, 'Unexpected error');
    return { status: 500, body: { error: 'server_error', message: 'Something went wrong on our side. Try again.' } };
  }
  return { status: refusal.status, body: { error: refusal.code, message: refusal.message, fields: refusal.fields } };
}

export function createErrorHandler(context) {
  return (error, request, response, next) => {
    if (response.headersSent) {
      return next(error);
    }
    const { status, body } = describeError(context, error);
    response.status(status).json(body);
  };
}
