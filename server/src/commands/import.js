import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { readSource } from '../import/read/index.js';
import { saveSources } from '../import/store/save.js';
import { rememberedAnswers } from '../import/store/sources.js';
import { isDemoCompany } from '../seed/demo.js';
import { requireCompany } from '../services/companies.js';
import { withDatabase } from './database.js';
import { print } from './output.js';
import { printOutcome, printReading } from './summary.js';
import { terminal } from './terminal.js';

// Windows and macOS open Trips.xlsx as trips.xlsx too, which must not make it a second source.
async function nameOnDisk(file) {
  const typed = path.basename(file);
  // Reading a file that is not there gives the better error.
  const real = path.basename(await realpath(file).catch(() => file));
  return real.toLowerCase() === typed.toLowerCase() ? real : typed;
}

async function sourceNames(files, givenName) {
  if (givenName === undefined) return Promise.all(files.map(nameOnDisk));
  if (files.length > 1) throw new Error('--name names one file. Import the files one at a time.');
  if (!givenName.trim()) throw new Error('--name must not be blank.');
  return [givenName.trim()];
}

async function requireRealCompany(trx, idOrName) {
  const company = await requireCompany(trx, idOrName);
  if (isDemoCompany(company.id)) {
    throw new Error(
      `${company.name} is a demo company, whose password is public. "company add" creates your own.`,
    );
  }
  return company;
}

// An option that nothing took was mistyped, and the figures that it was meant to put right would be wrong.
function refuseUnusedOptions(sources) {
  const isUnused = (option) => sources.every(({ unusedOptions }) => unusedOptions.includes(option));
  const unused = sources[0].unusedOptions.filter(isUnused);
  if (unused.length > 0)
    throw new Error(`No sheet or column fits ${unused.join(' or ')}. Nothing was imported.`);
}

export async function importCommand(settings, files, { company: idOrName, name, dryRun, keep, ...options }) {
  const names = await sourceNames(files, name);
  await withDatabase(settings, async (db) => {
    const company = await db.write((trx) => requireRealCompany(trx, idOrName));
    const sources = [];
    for (const [index, file] of files.entries()) {
      const remembered = await db.write((trx) => rememberedAnswers(trx, company.id, names[index]));
      sources.push(await readSource(file, { ...terminal, name: names[index], options, remembered }));
    }
    refuseUnusedOptions(sources);

    const outcome = await saveSources(
      db,
      company.id,
      { put: sources },
      { ...terminal, replace: options.replace, keep, dryRun },
    );
    if (dryRun) print('This is a dry run: nothing was changed.\n');
    sources.forEach(printReading);
    printOutcome(outcome);
  });
}

export async function templateCommand(settings, file) {
  // Loaded on demand, so that other commands do not wait for the workbook library.
  const { writeTemplate } = await import('../import/template.js');
  await writeTemplate(file);
  print(`Wrote ${file}. Fill in the sheets that you need, and leave the others empty.`);
}
