import * as schemas from '../../schemas/books/checks.js';
import { listFindings, readChecks } from '../../services/books/checks.js';
import { readReconciliation } from '../../services/books/reconciliation.js';

export const checkRoutes = [
  {
    path: '/checks',
    summary: 'How many things each check of the books finds',
    query: schemas.checksQuery,
    response: schemas.checksResponse,
    handle: readChecks,
  },
  {
    path: '/checks/:key',
    summary: 'A page of what one check finds',
    params: schemas.findingsParams,
    query: schemas.findingsQuery,
    response: schemas.findingsResponse,
    handle: listFindings,
  },
  {
    path: '/reconciliation',
    summary: "Why a party's ledger balance differs from its outstanding",
    query: schemas.reconciliationQuery,
    response: schemas.reconciliationResponse,
    handle: readReconciliation,
  },
];
