import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isTransientDatabaseError } from '../database/database-errors.js';
import { ApiError, type ErrorCode } from './api-error.js';

const errorCodeByHttpStatus: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function toApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) return exception;
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    return new ApiError(errorCodeByHttpStatus[exception.getStatus()] ?? 'validation_failed', exception.message);
  }
  if (isTransientDatabaseError(exception)) return new ApiError('service_unavailable', 'The database is unavailable');
  return new ApiError('internal_error', 'Internal server error');
}

export function sendApiError(reply: FastifyReply, { status, code, message, errors }: ApiError): void {
  reply.status(status).send({ code, message, errors });
}

/** Gives every failure the body of `apiErrorSchema`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(exception);
    if (apiError.status >= 500) this.logger.error({ err: exception }, apiError.message);
    sendApiError(host.switchToHttp().getResponse(), apiError);
  }
}
