import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { accountCommands } from '../account/account.commands.js';
import { AccountModule } from '../account/account.module.js';
import { createConfigModule, parseEnvironment } from '../config/environment.js';
import { databaseCommands } from '../database/database.commands.js';
import { MysqlPersistenceModule } from '../database/mysql-persistence.module.js';
import { MarketModule } from '../market/market.module.js';
import { SyncModule } from '../sync/sync.module.js';
import type { OperatorCommand } from './operator-command.js';

const commands: OperatorCommand[] = [...databaseCommands, ...accountCommands];

/** The application's services, without the HTTP server and the scheduler. */
@Module({ imports: [MysqlPersistenceModule, AccountModule, SyncModule, MarketModule] })
class OperatorModule {}

function formatUsage(): string {
  const lines = commands.map(({ name, argumentNames, description }) => {
    const synopsis = [name, ...argumentNames.map((argumentName) => `<${argumentName}>`)].join(' ');
    return `  ${synopsis.padEnd(32)}${description}`;
  });
  return ['Usage: node dist/cli.js <command>', ...lines].join('\n');
}

/** Runs the command that `argv` names, and returns its output. */
export async function runOperatorCommand(argv: string[], variables: NodeJS.ProcessEnv): Promise<string> {
  const [commandName, ...commandArguments] = argv;
  if (commandName === '--help') return formatUsage();
  const command = commands.find(({ name }) => name === commandName);
  if (command?.argumentNames.length !== commandArguments.length) throw new Error(formatUsage());

  const context = await NestFactory.createApplicationContext(
    { module: OperatorModule, imports: [createConfigModule(parseEnvironment(variables))] },
    { abortOnError: false, logger: false },
  );
  try {
    return await command.run(context, commandArguments);
  } finally {
    await context.close();
  }
}
