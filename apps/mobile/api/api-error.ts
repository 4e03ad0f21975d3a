import { AxiosError, isAxiosError } from 'axios';
import type { ErrorResponse, FieldError } from './types';

/** The server's codes, and those of failures that the server never reported. */
export type ApiErrorCode =
  ErrorResponse['code'] | 'network_error' | 'timeout' | 'sign_in_required' | 'unexpected_error';

interface ApiErrorDetails {
  status?: number;
  fieldErrors?: FieldError[];
}

/** A failed request. It keeps no reference to the axios error, whose config holds passwords and tokens. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status of an error that the API itself reported. */
  readonly status: number | undefined;
  readonly fieldErrors: FieldError[];

  constructor(code: ApiErrorCode, { status, fieldErrors = [] }: ApiErrorDetails = {}) {
    super(`API request failed with code ${code}`);
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return new ApiError('unexpected_error');
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');

  const { status = 0, data } = error.response ?? {};
  if (typeof data?.code === 'string') return new ApiError(data.code, { status, fieldErrors: data.errors });
  // Any other response came from a proxy or a captive portal, so even a 401 says nothing about the session.
  return new ApiError(status >= 500 ? 'service_unavailable' : 'network_error');
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected_error';
}
