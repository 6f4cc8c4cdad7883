#!/usr/bin/env node
import { Argument, Command, Option } from 'commander';

import { ROLES } from '@/domain/accounts/account';
import { SUBSCRIPTIONS } from '@/domain/subscriptions/entitlement';

import { version } from '../package.json';
import * as accounts from './commands/accounts';
import * as backups from './commands/backups';
import { demoSettings, listSettings, productionSettings } from './commands/settings';
import { OperatorError } from './operatorError';

const program = new Command('meal-planner').description("Meal Planner's server.").version(version).showHelpAfterError();

// `demo` and `serve` load the whole server, which the other commands have no use for.
program
  .command('demo')
  .description('run the app on an embedded database, with a sample catalog and demo accounts')
  .option('--in-memory', 'keep nothing on disk')
  .option('--empty-catalog', 'load no sample recipes, exercises or challenges')
  .addHelpText('after', listSettings(demoSettings))
  .action(async (options) => (await import('./commands/demo')).runDemo(options));

program
  .command('serve')
  .description('run the production server, on PostgreSQL')
  .addHelpText('after', listSettings(productionSettings))
  .action(async () => (await import('./commands/serve')).runServer());

const account = program.command('account').description('create staff accounts, set roles, delete accounts');
account
  .command('create <email>')
  .description('create an account, whose owner signs in with a mailed code')
  .addOption(new Option('--role <role>').choices(ROLES).makeOptionMandatory())
  .action(accounts.create);
account
  .command('role <email>')
  .description("change an account's role, and sign it out everywhere")
  .addArgument(new Argument('<role>', 'the new role').choices(ROLES))
  .action(accounts.setRole);
account.command('show <email>').description("print an account's role and subscriptions").action(accounts.show);
account.command('staff').description('list editors and agents').action(accounts.listStaff);
account
  .command('delete <email>')
  .description('delete an account and all of its data')
  .requiredOption('--yes', 'confirm, since this cannot be undone')
  .action(accounts.remove);

const subscription = program.command('subscription').description('grant and revoke subscriptions');
const subscriptionName = new Argument('<subscription>', 'which one').choices(SUBSCRIPTIONS);
subscription
  .command('grant <email>')
  .description('grant a subscription, or move its end')
  .addArgument(subscriptionName)
  .requiredOption('--until <date>', 'its last day, as YYYY-MM-DD')
  .action(accounts.grant);
subscription
  .command('revoke <email>')
  .description('end a subscription now')
  .addArgument(subscriptionName)
  .action(accounts.revoke);

program
  .command('backup <folder>')
  .description('write a backup with pg_dump, and remove the expired backups in the folder')
  .action(backups.backUp);
program
  .command('deletions')
  .description('print the recently deleted accounts, for restore')
  .action(backups.printDeletions);
program
  .command('restore [backup]')
  .description('load a backup into an empty database, repeat deletions and sign everyone out')
  .requiredOption('--deletions <files...>', "the output of `deletions`, or the servers' logs since the backup")
  .addHelpText('after', '\nLeave out the backup to finish a database that was restored by other means.')
  .action(backups.restore);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
