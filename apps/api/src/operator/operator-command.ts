import type { INestApplicationContext } from '@nestjs/common';

export interface OperatorCommand {
  name: string;
  /** Names of the required positional arguments. */
  argumentNames: string[];
  description: string;
  /** Resolves to the text to print. The message of a thrown error is printed instead, with exit status 1. */
  run(context: INestApplicationContext, commandArguments: string[]): Promise<string>;
}
