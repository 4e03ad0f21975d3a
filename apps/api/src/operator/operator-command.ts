import type { INestApplicationContext } from '@nestjs/common';

export interface OperatorCommand {
  name: string;
  /** Names of the required positional arguments. */
  argumentNames: string[];
  /** Names of the optional `--name=value` arguments. */
  optionNames?: string[];
  description: string;
  /** Resolves to the text to print. The message of a thrown error is printed instead, with exit status 1. */
  run(context: INestApplicationContext, commandArguments: string[], options: Record<string, unknown>): Promise<string>;
}
