import { runEntryPoint } from './common/run-entry-point.js';
import { runOperatorCommand } from './operator/run-operator-command.js';

await runEntryPoint(async () => {
  console.log(await runOperatorCommand(process.argv.slice(2), process.env));
});
