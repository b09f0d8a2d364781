import { resources } from '../api/resources';
import { listingRequest } from './listingParams';
import { firstAskedFor, unfoldedAfter } from './useFolding';
import { periodIn } from './usePeriod';
import { textParams } from './useRouteParams';

const RECORD_SCREENS = ['trip', 'bill', 'invoice', 'voucher'];
const LISTS_WITH_OWN_TOTALS = ['trips', 'bills', 'invoices'];

function listingWishes(name, params, books) {
  const request = listingRequest(name, params, books);
  const resource = firstAskedFor(request);
  const rows = { resource, next: (body) => unfoldedAfter(request, resource, body) };
  if (!LISTS_WITH_OWN_TOTALS.includes(name)) return [rows];
  return [rows, { resource: resources.listTotals(books.company.id, name, resource.params) }];
}

/** What the screen of a link asks for when it opens, as `readAhead` takes it. `books` is from useCompany. */
export function wishesBehind([screen, linkParams], books) {
  const { company } = books;
  const params = textParams(linkParams);
  if (RECORD_SCREENS.includes(screen)) return [{ resource: resources.record(company.id, screen, params.id) }];
  if (screen === 'list' || screen === 'report') return listingWishes(params.name, params, books);
  if (screen === 'vouchers') return listingWishes('vouchers', params, books);
  if (screen !== 'payee') return [];
  return [{ resource: resources.payee(company.id, params.payee, periodIn(params, books).range) }];
}
