import { Command, Option } from 'commander';
import { KINDS } from '../import/kinds.js';
import { WEIGHT_UNITS } from '../import/read/cells/unitWords.js';
import { description, version } from '../release.js';
import { readSettings } from '../settings.js';
import * as accounts from './accounts.js';
import { backupCommand, restoreCommand } from './backup.js';
import { companyAdd, companyList, companySet } from './companies.js';
import * as data from './data.js';
import { importCommand, templateCommand } from './import.js';
import { oneLine } from './output.js';
import { serve } from './serve.js';
import { sourceList, sourceRemove } from './sources.js';

const SETTINGS_HELP = `
A company is given by its id or its name.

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
    'add <identifier> <company>',
    'link an account to a company',
    accounts.memberAdd,
  ).requiredOption('--role <role>', 'owner or staff');
  define(member, 'remove <identifier> <company>', 'unlink an account from a company', accounts.memberRemove);

  const support = program.command('support').description("manage the app's help contact");
  define(support, 'set', 'set the support contact', accounts.supportSet)
    .requiredOption('--email <email>', 'address for "Email support"')
    .requiredOption('--phone <phone>', 'number for "Call support"');
}

function addProfileOptions(command) {
  command
    .option('--address <text>', 'the postal address')
    .option('--phone <number>', "the office's phone number")
    .option('--email <address>', "the office's email address")
    .option('--gstin <gstin>', 'the GST number')
    .option('--pan <pan>', 'the income-tax number');
}

function defineCompanyCommands(program) {
  const company = program.command('company').description('add, change and look up companies');
  addProfileOptions(define(company, 'add <name>', 'add a company and print its id', companyAdd));
  addProfileOptions(
    define(company, 'set <company>', "change a company's profile", companySet).option(
      '--name <name>',
      'its new name',
    ),
  );
  define(company, 'list', 'list every company with its id', companyList);
}

function defineImportCommands(program) {
  const collect = (value, earlier = []) => [...earlier, value];
  const oneOf = (flags, summary, choices) => new Option(flags, summary).choices(choices);
  define(program, 'import <file...>', 'bring spreadsheets into a company, all or nothing', importCommand)
    .requiredOption('--company <company>', 'the company that they belong to')
    .option('--sheet <name>', 'read only this sheet (repeatable)', collect)
    .addOption(oneOf('--as <kind>', 'what the rows are', Object.keys(KINDS)))
    .option('--map <header=field>', 'a column\'s field, or "none" to ignore it (repeatable)', collect)
    .option('--set <field=value>', 'a value for a field that is blank or has no column (repeatable)', collect)
    .addOption(oneOf('--weights <unit>', 'the unit of the weight columns', WEIGHT_UNITS))
    .addOption(oneOf('--rate-per <unit>', 'the unit that the rate is for', WEIGHT_UNITS))
    .addOption(oneOf('--dates <order>', 'whether the day or the month comes first', ['dmy', 'mdy']))
    .option('--name <name>', "the name to keep the file's records under, in place of the file's own")
    .addOption(
      new Option('--replace', 'let go of rows and columns that this version lacks').conflicts('keep'),
    )
    .option('--keep', 'keep the rows of an older file that this one lacks')
    .option('--dry-run', 'print the summary and change nothing');

  const source = program.command('source').description('look up and take out imported files');
  define(source, 'list <company>', "list a company's imported files", sourceList);
  define(source, 'remove <company> <name>', "take a file's records out again", sourceRemove);

  define(
    program,
    'template <file>',
    'write an empty workbook with a sheet for each kind of record',
    templateCommand,
  );
}

export function runCommand(args) {
  const program = new Command('fleet-dashboard')
    .description(description)
    .version(version)
    .configureOutput({ outputError: (text, write) => write(`${oneLine(text)}\n`) })
    .addHelpText('after', SETTINGS_HELP);

  define(
    program,
    'serve [folder...]',
    'serve the API and the web app (the default), and follow the spreadsheets in folders',
    serve,
  ).option(
    '--owner <identifier>',
    "make this account an owner of the folders' companies, issuing it if it is new",
  );
  defineImportCommands(program);
  defineCompanyCommands(program);
  define(program, 'migrate', 'only bring the schema up to date', data.migrateCommand);
  define(program, 'demo', 'create or renew the demo companies and account', data.demoCommand);
  define(program, 'sql <file>', 'run a SQL file in one transaction', data.sqlCommand);
  define(program, 'backup <file>', 'copy the embedded database, accounts included', backupCommand);
  define(program, 'restore <file>', 'make a new embedded database from a backup', restoreCommand);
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
