import { sql } from 'kysely';
import { balanceFigures, runningView } from './balances.js';
import { byDay } from './groupings.js';

const names = ['cash_in', 'cash_out'];
const IN_CASH = "mode = 'cash'";

export default {
  sources: ['receipts', 'vouchers', 'fuel_entries'].map(
    (table) => `(select company_id from ${table} where ${IN_CASH})`,
  ),
  figures: balanceFigures(names),
  async view(request) {
    const { search } = request;
    const where = sql.raw(IN_CASH);
    const book = [
      { type: 'receipt', amount: 'amount', adds: true, where, matches: await search?.party() },
      { type: 'voucher', amount: 'net', where, matches: search?.text },
      { type: 'fuel', amount: 'amount', where, matches: await search?.fuel() },
    ];
    return runningView(request, { book, names, group: byDay });
  },
};
