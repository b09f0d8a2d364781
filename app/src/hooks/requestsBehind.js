import { DETAILED_TYPES } from '../../../common/books/records';
import { PLAIN_LISTS } from '../../../common/reports/lists';
import { resources } from '../api/resources';
import { listingRequest } from './listingParams';
import { firstAskedFor, unfoldedAfter } from './useFolding';
import { periodIn } from './usePeriod';
import { textParams } from './useRouteParams';

function listingRequests(name, params, books) {
  const request = listingRequest(name, params, books);
  const resource = firstAskedFor(request);
  const rows = { resource, next: (body) => unfoldedAfter(request, resource, body) };
  if (!PLAIN_LISTS.includes(name)) return [rows];
  return [rows, { resource: resources.listTotals(books.company.id, name, resource.params) }];
}

/** What the screen of a link asks for when it opens, as `readAhead` takes it. `books` is from useCompany. */
export function requestsBehind([screen, linkParams], books) {
  const { company } = books;
  const params = textParams(linkParams);
  if (DETAILED_TYPES.includes(screen)) return [{ resource: resources.record(company.id, screen, params.id) }];
  if (screen === 'list' || screen === 'report') return listingRequests(params.name, params, books);
  if (screen === 'vouchers') return listingRequests('vouchers', params, books);
  if (screen !== 'payee') return [];
  return [{ resource: resources.payee(company.id, params.payee, periodIn(params, books).range) }];
}
