import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

/** The code of every failure in which the server could not be reached. */
const CONNECTION_ERROR_CODE = 'connection_failed';
const UNKNOWN_ERROR_CODE = 'unknown';
/** What a reverse proxy answers while the API is down. */
const GATEWAY_STATUSES = [502, 503, 504];

interface ErrorBody {
  code: string;
  params: Record<string, unknown>;
}

function isRequestError(error: unknown): error is FetchBaseQueryError {
  return typeof error === 'object' && error !== null && 'status' in error;
}

function getErrorBody(error: unknown): ErrorBody | null {
  if (!isRequestError(error)) return null;
  const { data } = error;
  return typeof data === 'object' && data !== null && 'code' in data ? (data as ErrorBody) : null;
}

/** Returns whether the request failed without an answer from the API itself. */
export function isConnectionError(error: unknown): boolean {
  if (!isRequestError(error) || getErrorBody(error)) return false;
  // A captive portal or a proxy answers with HTML, which is a PARSING_ERROR.
  return typeof error.status === 'string' || GATEWAY_STATUSES.includes(error.status);
}

/** Returns the server's error code, `connection_failed` or `unknown`. */
export function getErrorCode(error: unknown): string {
  if (isConnectionError(error)) return CONNECTION_ERROR_CODE;
  return getErrorBody(error)?.code ?? UNKNOWN_ERROR_CODE;
}

export function getErrorParams(error: unknown): Record<string, unknown> {
  return getErrorBody(error)?.params ?? {};
}
