import { listResponse } from '../../schemas/books/lists.js';
import { listingQuery } from '../../schemas/books/queries.js';
import { listRecords } from '../../services/books/lists.js';

export const listRoutes = ['trip', 'bill', 'invoice'].map((type) => ({
  path: `/${type}s`,
  summary: `A page of ${type}s, newest first`,
  query: listingQuery(`${type}s`),
  response: listResponse(type),
  handle: (input) => listRecords(type, input),
}));
