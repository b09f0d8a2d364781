// Refusals of a request to import or remove as a whole.
import { companyExists } from '../../services/accounts/memberships.js';
import { listSources } from '../../services/sources.js';
import { ImportError } from '../errors.js';
import { refusal } from './refusals.js';

/** The names of the sources that a request imports or takes out. */
export const namesIn = ({ put, remove, left }) => [...put.map((source) => source.name), ...remove, ...left];

export function refuseSharedNames(sources) {
  const names = sources.map((source) => source.name);
  const shared = names.find((name, index) => names.indexOf(name) !== index);
  if (shared === undefined) return;
  throw refusal(shared, `Two of the files are named ${shared}. Import one of them by itself, with --name.`);
}

export async function refuseMissingCompany(trx, companyId, request) {
  if (await companyExists(trx, companyId)) return;
  throw refusal(namesIn(request)[0], 'The company has been deleted from the database.', {
    isTransient: true,
  });
}

export async function refuseUnknownSources(trx, companyId, names) {
  const known = (await listSources(trx, companyId)).map((source) => source.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown === undefined) return;
  const choices = known.length > 0 ? `Its sources are: ${known.join(', ')}.` : 'It has none.';
  throw refusal(unknown, `The company has no source named "${unknown}". ${choices}`);
}

export function desktopIsBusy(request) {
  const message = 'The desktop keeps the books locked, or keeps changing the same records. Try again later.';
  return refusal(namesIn(request)[0], message, { isTransient: true });
}

// The sum may span several files, so the error has no `source`.
export function sumTooLarge(request) {
  return new ImportError(
    `With ${namesIn(request).join(', ')}, the trips of a bill or the receipts of an invoice add up to more ` +
      'than the books can hold. Check that the right columns are taken for amounts and weights.',
  );
}
