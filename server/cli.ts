import { Command } from 'commander';

import { version } from '../package.json';
import { OperatorError } from './operatorError';

const program = new Command('meal-planner').description("Meal Planner's server.").version(version).showHelpAfterError();

program
  .command('demo')
  .description('run the app on an embedded database, with a sample catalog and demo accounts')
  .option('--in-memory', 'keep nothing on disk')
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
