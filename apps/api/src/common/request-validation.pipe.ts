import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError, toFieldErrors } from './api-error.js';

/** Parses each handler parameter that declares a `schema`. */
export class RequestValidationPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) => new ApiError('validation_failed', 'The request is invalid', toFieldErrors(issues)),
    });
  }

  /** Skips a traversal of every body: Fastify's parser has refused `__proto__` and `constructor.prototype` already. */
  protected override stripProtoKeys(): void {}
}
