import { sql } from 'kysely';
import { byParty, readLabel } from '../books/groupings.js';
import { byMonth } from '../books/periods.js';
import { allOf } from '../books/request.js';
import { accountsView, runningView } from './shared/balances.js';

const POSITIONS = { owing: 'Owing', in_advance: 'In advance', settled: 'Settled' };

const byPosition = {
  column: 'final_balance',
  key: `case sign(final_balance) when 1 then 'owing' when -1 then 'in_advance' else 'settled' end`,
  label: (key) => POSITIONS[key],
  order: `array_position('{${Object.keys(POSITIONS)}}', key)`,
};

const ledger = (where, matches = {}) => ({
  addedAs: 'debit',
  takenAs: 'credit',
  postings: [
    { type: 'invoice', amount: 'total', adds: true, where, matches: matches.invoice },
    { type: 'receipt', amount: 'amount', where, matches: matches.receipt },
  ],
});

export async function view(request) {
  const book = ledger(allOf(request.narrowing, await request.search?.party()));
  return { ...accountsView(request, book, byParty(request)), group: byPosition };
}

export async function drill(request, party) {
  const { narrowing, search } = request;
  const line = byParty(request);
  if (!line.isKey(party)) return undefined;
  const book = ledger(allOf(narrowing, sql`party_id = ${party}`), {
    invoice: await search?.ledgerInvoice(),
    receipt: await search?.ledgerReceipt(),
  });
  return { ...runningView(request, book, byMonth), subject: () => readLabel(request, line, party) };
}
