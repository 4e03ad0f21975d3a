import type { DynamicModule } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';
import type { LevelWithSilent, SerializedError, SerializedRequest, SerializedResponse } from 'pino';

function serializeError({ type, code, message, stack, sqlState }: SerializedError) {
  // MySQL quotes row values in its messages, and the stack repeats the message.
  return sqlState ? { type, code, sqlState } : { type, code, message, stack };
}

/** Logs JSON lines. The serializers are allowlists, so no header, body or SQL value reaches a log. */
export function createLoggerModule(level: LevelWithSilent): DynamicModule {
  return LoggerModule.forRoot({
    pinoHttp: {
      level,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: serializeError,
      },
    },
  });
}
