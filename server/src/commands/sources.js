import { formatNumber } from '../../../common/format.js';
import { isInFolder } from '../import/store/folders.js';
import { saveSources } from '../import/store/save.js';
import { requireCompany } from '../services/companies.js';
import { listSources } from '../services/sources.js';
import { inTransaction, withDatabase } from './database.js';
import { print, printTable } from './output.js';
import { printOutcome } from './summary.js';
import { terminal } from './terminal.js';

export async function sourceList(settings, idOrName) {
  const sources = await inTransaction(settings, async (trx) => {
    const company = await requireCompany(trx, idOrName);
    return listSources(trx, company.id);
  });
  const clock = new Intl.DateTimeFormat('en-IN', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: settings.timeZone,
  });
  const rows = sources.map(({ name, records, saved_at, problem }) => [
    name,
    `${formatNumber(records)} ${records === 1 ? 'record' : 'records'}`,
    saved_at ? `saved ${clock.format(new Date(saved_at))}` : 'never imported',
    problem ?? '',
  ]);
  printTable(rows, 'No file has been imported into this company.');
}

export function sourceRemove(settings, idOrName, name) {
  return withDatabase(settings, async (db) => {
    const company = await db.write((trx) => requireCompany(trx, idOrName));
    const outcome = await saveSources(db, company.id, { remove: [name] }, terminal);
    print(`Took ${name} out of ${company.name}.`);
    printOutcome(outcome);
    if (await db.autocommit((trx) => isInFolder(trx, company.id, name))) {
      print(`Move ${name} out of its folder too, or it will be imported again when it is next saved.`);
    }
  });
}
