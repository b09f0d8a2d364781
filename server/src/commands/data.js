import { readFile } from 'node:fs/promises';
import { todayIn } from '../../../common/dates.js';
import { runScript } from '../db/script.js';
import { loadDemo } from '../seed/demo.js';
import { grantDesktop } from '../services/accounts/desktop.js';
import { decodeText } from '../text.js';
import { inTransaction, openConfigured } from './database.js';
import { describeFailure, print } from './output.js';
import { printDemoSignIn } from './serve.js';

export async function migrateCommand(settings) {
  const db = await openConfigured(settings, { mayCreate: true });
  await db.close();
  print('The schema is up to date.');
}

export async function demoCommand(settings) {
  const today = todayIn(settings.timeZone, new Date());
  await inTransaction(settings, (trx) => loadDemo(trx, today), { mayCreate: true });
  print(`The demo companies have records up to ${today}.`);
  printDemoSignIn();
}

export async function sqlCommand(settings, file) {
  const bytes = await readFile(file).catch((error) => {
    throw new Error(`Cannot read ${file}: ${error.message}`);
  });
  const text = decodeText(bytes, file);
  const count = await inTransaction(settings, (trx) => runScript(trx, text)).catch((error) => {
    throw new Error(`Nothing in ${file} was saved. ${describeFailure(error)}`);
  });
  print(`Ran ${count} ${count === 1 ? 'statement' : 'statements'} from ${file}.`);
}

export async function grantDesktopCommand(settings, role) {
  if (!settings.databaseUrl) {
    throw new Error('A desktop cannot connect to the embedded database. Set DATABASE_URL to use PostgreSQL.');
  }
  await inTransaction(settings, (trx) => grantDesktop(trx, role));
  print(`Role ${role} can now write the business tables.`);
}
