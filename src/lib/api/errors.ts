import { isAxiosError, isCancel } from 'axios';

import { i18n } from '@/lib/i18n';

import type { ErrorBody, ErrorCode } from './schema';

type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

/** A failed request. Unlike an axios error, it holds no header, so it cannot leak the token. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: Record<string, string>;

  /** `message` and `fields` are written for the user. */
  constructor(code: ApiErrorCode, message: string, fields: Record<string, string> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError('offline', i18n.t('offline.title'));
}

export function createTimeoutError(): ApiError {
  return new ApiError('timeout', i18n.t('errors.timeout'));
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns text for the user, whatever was thrown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
}

export function convertRequestError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled', i18n.t('errors.cancelled'));
  }
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return error;
  }
  const body = error.response?.data;
  // A response in another format comes from a proxy or a captive portal: the API was not reached.
  return body?.code && body.message
    ? new ApiError(body.code, body.message, body.fields)
    : createOfflineError();
}
