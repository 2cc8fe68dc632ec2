import { HttpStatusCode } from 'axios';

import { i18n } from '../i18n';
import type { Error as ErrorBody } from './api.gen';

/** The server answered with an error of its own. `message` is in the rider's language. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  /** The reply's `cause`: why a file was not recognised. */
  readonly detail: string | undefined;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.detail = body.cause;
  }
}

/** No reply came from the server. The request may still have taken effect. */
export class ConnectionError extends Error {
  readonly name = 'ConnectionError';
  readonly isTimeout: boolean;

  constructor({ isTimeout }: { isTimeout: boolean }) {
    super(isTimeout ? 'request timed out' : 'server is unreachable');
    this.isTimeout = isTimeout;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True when the failure says nothing about the request, so that a repeat may succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return (
      error.status >= HttpStatusCode.InternalServerError ||
      error.status === HttpStatusCode.TooManyRequests ||
      error.code === 'unexpected_reply'
    );
  }
  return error instanceof ConnectionError;
}

/** A rejection handler for a deletion, which has its effect also when the item is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** Returns text that can be shown to the rider, whatever was thrown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof ConnectionError) {
    return i18n.t(error.isTimeout ? 'errors.timeout' : 'offline.title');
  }
  return i18n.t('errors.unexpected');
}
