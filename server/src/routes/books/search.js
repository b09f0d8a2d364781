import * as schemas from '../../schemas/books/search.js';
import { listParties, listTrucks } from '../../services/books/choices.js';
import { findRecords } from '../../services/books/find.js';

export const searchRoutes = [
  {
    path: '/find',
    summary: 'Trips, bills, invoices and vouchers of any date that match a search loosely',
    query: schemas.findQuery,
    response: schemas.findResponse,
    handle: findRecords,
  },
  {
    path: '/parties',
    summary: 'A page of parties, by name',
    query: schemas.partiesQuery,
    response: schemas.partiesResponse,
    handle: listParties,
  },
  {
    path: '/trucks',
    summary: 'A page of trucks, by number',
    query: schemas.trucksQuery,
    response: schemas.trucksResponse,
    handle: listTrucks,
  },
];
