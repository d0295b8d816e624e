import { InputError, RuleError } from '@dawnstall/domain/errors';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { ApiError } from '../errors.js';
import { convertDatabaseError } from './database-errors.js';

const MAX_REPORTED_ISSUES = 10;

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof RuleError) {
    const status = error instanceof InputError ? 400 : 409;
    return new ApiError(status, error.code, error.message, error.details);
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(400, 'invalid_input', error.message);
  }
  return (
    convertDatabaseError(error) ??
    new ApiError(
      500,
      'internal_error',
      'the server failed to process the request',
    )
  );
}

export function createErrorHandler(logger) {
  return (error, honoContext) => {
    const { status, code, message, details } = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      logger.error(
        { err: error, path: routePath(honoContext, -1) },
        'request failed',
      );
    }
    if (details.retryAfterSeconds) {
      honoContext.header('Retry-After', String(details.retryAfterSeconds));
    }
    return honoContext.json({ code, message, details }, status);
  };
}

/** Returns the parsed `value`, or throws a 400. `target` names the part of the request. */
export function parseInput(target, schema, value) {
  const { success, data, error } = schema.safeParse(value);
  if (success) {
    return data;
  }
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.') || target, message }));
  const message = issues
    .map(issue => `${issue.path}: ${issue.message}`)
    .join('; ');
  throw new ApiError(400, 'invalid_input', message, { issues });
}

export function rejectUnknownRoute({ req }) {
  throw new ApiError(
    404,
    'not_found',
    `route (${req.method} ${req.path}) does not exist`,
  );
}
