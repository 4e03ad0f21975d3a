import { parseArgs } from 'node:util';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { accountCommands } from '../account/account.commands.js';
import { AccountModule } from '../account/account.module.js';
import { createConfigModule, parseEnvironment } from '../config/environment.js';
import { databaseCommands } from '../database/database.commands.js';
import { MysqlPersistenceModule } from '../database/mysql-persistence.module.js';
import { marketCommands } from '../market/market.commands.js';
import { MarketModule } from '../market/market.module.js';
import { SyncModule } from '../sync/sync.module.js';
import type { OperatorCommand } from './operator-command.js';

const commands: OperatorCommand[] = [...databaseCommands, ...accountCommands, ...marketCommands];

/** The application's services, without the HTTP server and the scheduler. */
@Module({ imports: [MysqlPersistenceModule, AccountModule, SyncModule, MarketModule] })
class OperatorModule {}

function formatUsage(): string {
  const lines = commands.map(({ name, argumentNames, optionNames = [], description }) => {
    const synopsis = [name, ...argumentNames.map((argumentName) => `<${argumentName}>`)].join(' ');
    const optionLines = optionNames.map((optionName) => `\n    [--${optionName}=<value>]`);
    return `  ${synopsis.padEnd(32)}${description}${optionLines.join('')}`;
  });
  return ['Usage: node dist/cli.js <command>', ...lines].join('\n');
}

/** Runs the command that `argv` names, and returns its output. */
export async function runOperatorCommand(argv: string[], variables: NodeJS.ProcessEnv): Promise<string> {
  const [commandName, ...args] = argv;
  if (commandName === '--help') return formatUsage();
  const command = commands.find(({ name }) => name === commandName);
  if (!command) throw new Error(formatUsage());
  const options = Object.fromEntries((command.optionNames ?? []).map((name) => [name, { type: 'string' as const }]));
  const { positionals: commandArguments, values } = parseArgs({ args, options, allowPositionals: true });
  if (command.argumentNames.length !== commandArguments.length) throw new Error(formatUsage());

  const context = await NestFactory.createApplicationContext(
    { module: OperatorModule, imports: [createConfigModule(parseEnvironment(variables))] },
    { abortOnError: false, logger: false },
  );
  try {
    return await command.run(context, commandArguments, values);
  } finally {
    await context.close();
  }
}
