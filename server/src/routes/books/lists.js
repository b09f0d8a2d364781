import { listResponse, listTotalsQuery, listTotalsResponse } from '../../schemas/books/lists.js';
import { listingQuery } from '../../schemas/books/queries.js';
import { isPlainPage } from '../../services/books/listing.js';
import { listRecords, totalRecords } from '../../services/books/lists.js';

const TYPE_BY_LIST = { trips: 'trip', bills: 'bill', invoices: 'invoice' };

export const listRoutes = Object.entries(TYPE_BY_LIST).flatMap(([name, type]) => [
  {
    path: `/${name}`,
    summary: `A page of ${name}, newest first`,
    query: listingQuery(name),
    response: listResponse(type),
    isOneStatement: isPlainPage,
    handle: (input) => listRecords(type, input),
  },
  {
    path: `/${name}/totals`,
    summary: `The totals of all ${name} that the list gives for the same parameters`,
    query: listTotalsQuery(name),
    response: listTotalsResponse(name),
    handle: (input) => totalRecords(type, input),
  },
]);
