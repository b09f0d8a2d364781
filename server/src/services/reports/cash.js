import { sql } from 'kysely';
import { byDay } from '../books/periods.js';
import { runningView } from './shared/balances.js';

export const among = sql`mode = 'cash'`;

export async function view(request) {
  const { search } = request;
  const book = {
    addedAs: 'cash_in',
    takenAs: 'cash_out',
    postings: [
      { type: 'receipt', amount: 'amount', adds: true, where: among, matches: await search?.cashReceipt() },
      { type: 'voucher', amount: 'net', where: among, matches: await search?.cashVoucher() },
      { type: 'fuel', amount: 'amount', where: among, matches: await search?.fuel() },
    ],
  };
  return runningView(request, book, byDay);
}
