import { Command } from 'commander';
import { description, version } from '../release.js';
import { readSettings } from '../settings.js';
import * as accounts from './accounts.js';
import * as data from './data.js';
import { oneLine } from './output.js';
import { serve } from './serve.js';

const SETTINGS_HELP = `
Settings, from the environment:
  DATABASE_URL        PostgreSQL address (unset: an embedded database in DATA_DIR)
  DATA_DIR            folder of the embedded database (.data)
  HOST, PORT          where to listen (127.0.0.1, 4000)
  BUSINESS_TIME_ZONE  decides what "today" is (Asia/Kolkata)
  TRUST_PROXY         proxies that may forward a caller's address (loopback)
  LOG_LEVEL           silent, error, warn, info or debug (warn)`;

const PASSWORD_OPTION = [
  '--password-stdin',
  'read the password from standard input instead of generating one',
];

function define(parent, usage, summary, action) {
  return parent
    .command(usage)
    .description(summary)
    .action((...args) => action(readSettings(process.env), ...args));
}

function defineAccountCommands(program) {
  const user = program.command('user').description('issue and manage accounts');
  define(user, 'add <identifier>', 'issue an account for an email address or phone number', accounts.userAdd)
    .requiredOption('--name <name>', 'the name shown in the app')
    .option(...PASSWORD_OPTION);
  define(
    user,
    'password <identifier>',
    'set a new password and end every sign-in',
    accounts.userPassword,
  ).option(...PASSWORD_OPTION);
  define(user, 'remove <identifier>', 'delete an account and end its sign-ins', accounts.userRemove);
  define(user, 'list', 'list accounts with their companies', accounts.userList);

  const member = program.command('member').description('choose who sees which company');
  define(
    member,
    'add <identifier> <company-id>',
    'link an account to a company',
    accounts.memberAdd,
  ).requiredOption('--role <role>', 'owner or staff');
  define(
    member,
    'remove <identifier> <company-id>',
    'unlink an account from a company',
    accounts.memberRemove,
  );

  const company = program.command('company').description('look up companies');
  define(company, 'list', 'list every company with its id', accounts.companyList);

  const support = program.command('support').description("manage the app's help contact");
  define(support, 'set', 'set the support contact', accounts.supportSet)
    .requiredOption('--email <email>', 'address for "Email support"')
    .requiredOption('--phone <phone>', 'number for "Call support"');
}

export function runCommand(args) {
  const program = new Command('fleet-dashboard')
    .description(description)
    .version(version)
    .configureOutput({ outputError: (text, write) => write(`${oneLine(text)}\n`) })
    .addHelpText('after', SETTINGS_HELP);

  define(program, 'serve', 'serve the API and the web app (the default)', serve);
  define(program, 'migrate', 'only bring the schema up to date', data.migrateCommand);
  define(program, 'demo', 'create or renew the demo companies and account', data.demoCommand);
  define(program, 'sql <file>', 'run a SQL file in one transaction', data.sqlCommand);
  defineAccountCommands(program);
  define(
    program,
    'grant-desktop <role>',
    'let a PostgreSQL role write the business tables',
    data.grantDesktopCommand,
  );

  // Not commander's default command, which would take a mistyped one for an argument to serve.
  return program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' });
}
