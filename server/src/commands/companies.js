import { addCompany, listAllCompanies, requireCompany, updateCompany } from '../services/companies.js';
import { inTransaction } from './database.js';
import { print, printTable } from './output.js';

export async function companyAdd(settings, name, details) {
  const company = await inTransaction(settings, (trx) => addCompany(trx, { ...details, name }), {
    mayCreate: true,
  });
  print(company.id);
}

export async function companySet(settings, idOrName, details) {
  if (Object.keys(details).length === 0) {
    throw new Error('Say what to change: --name, --address, --phone, --email, --gstin or --pan.');
  }
  const company = await inTransaction(settings, async (trx) => {
    const { id } = await requireCompany(trx, idOrName);
    return updateCompany(trx, id, details);
  });
  print(`The profile of ${company.name} is saved.`);
}

export async function companyList(settings) {
  const companies = await inTransaction(settings, listAllCompanies);
  const rows = companies.map(({ id, name }) => [id, name]);
  printTable(rows, 'There are no companies. "company add" or the desktop creates them.');
}
