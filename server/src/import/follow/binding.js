import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { isDemoCompany } from '../../seed/demo.js';
import {
  addCompany,
  describeCompanies,
  listAllCompanies,
  listCompaniesNamed,
} from '../../services/companies.js';
import { bindFolder, findFolderCompany } from '../store/folders.js';

/** A folder's one true path. One that is away just now, as a network drive may be, has `isPresent` false. */
export async function locateFolder(given) {
  const stats = await stat(given).catch(() => undefined);
  if (!stats) return { folder: path.resolve(given), isPresent: false };
  if (!stats.isDirectory()) throw new Error(`${given} is a file. Name the folder that holds it.`);
  return { folder: await realpath(given), isPresent: true };
}

async function companyCalled(trx, name) {
  // The demo's password is public, so real books never go into one of its companies.
  const namesakes = (await listCompaniesNamed(trx, name)).filter(({ id }) => !isDemoCompany(id));
  if (namesakes.length > 1) {
    throw new Error(
      `Several companies are called "${name}": ${describeCompanies(namesakes)}. ` +
        'Rename all but one with "company set".',
    );
  }
  return namesakes[0] ?? addCompany(trx, { name });
}

/** The company that a folder feeds. At its first start that is the one of its name, created if need be. */
export async function companyOfFolder(trx, { folder, isPresent }) {
  const boundId = await findFolderCompany(trx, folder);
  const bound = (await listAllCompanies(trx)).find(({ id }) => id === boundId);
  if (!bound && !isPresent) throw new Error(`There is no folder ${folder}.`);

  // The top of a drive, such as E:\, has no name of its own.
  const company = bound ?? (await companyCalled(trx, path.basename(folder) || folder));
  await bindFolder(trx, folder, company.id);
  return company;
}
