import { z } from 'zod';

const statusByErrorCode = {
  validation_failed: 400,
  unknown_provider: 400,
  unauthorized: 401,
  session_expired: 401,
  invalid_credentials: 401,
  invalid_recovery_code: 401,
  invalid_provider_token: 401,
  // Not 401: the app answers a 401 on an authenticated call by refreshing its access token.
  wrong_password: 403,
  owner_mismatch: 403,
  not_found: 404,
  email_taken: 409,
  password_not_set: 409,
  payload_too_large: 413,
  too_many_attempts: 429,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,
  service_unavailable: 503,
};

export type ErrorCode = keyof typeof statusByErrorCode;

export const fieldErrorSchema = z
  .object({
    field: z.string(),
    code: z.enum(['clock_ahead', 'too_small', 'too_big', 'invalid']).meta({ id: 'FieldErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'FieldError' });

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(statusByErrorCode) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. The app shows its own translation of code.'),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'ApiError' });

export type FieldError = z.infer<typeof fieldErrorSchema>;

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly errors?: FieldError[],
  ) {
    super(message);
    this.status = statusByErrorCode[code];
  }
}

interface ValidationIssue {
  message: string;
  code?: string;
  path?: readonly unknown[];
}

export function toFieldErrors(issues: readonly ValidationIssue[]): FieldError[] {
  return issues.map(({ path = [], code, message }) => ({
    field: path.map(String).join('.'),
    code: code === 'too_small' || code === 'too_big' ? code : 'invalid',
    message,
  }));
}
