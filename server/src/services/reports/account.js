import { sql } from 'kysely';
import { balanceFigures, movements, runningView } from './balances.js';
import { byMonth, byParty } from './groupings.js';

const names = ['debit', 'credit'];
const figures = balanceFigures(names);
const POSITIONS = { owing: 'Owing', in_advance: 'In advance', settled: 'Settled' };

const byPosition = {
  column: 'standing',
  key: 'standing',
  label: (key) => POSITIONS[key],
  order: `array_position('{${Object.keys(POSITIONS)}}', key)`,
};

const ledger = (where, invoiceMatches, receiptMatches) => [
  { type: 'invoice', amount: 'total', adds: true, where, matches: invoiceMatches },
  { type: 'receipt', amount: 'amount', where, matches: receiptMatches },
];

export default {
  sources: ['invoices', 'receipts'],
  figures,
  async view(request) {
    const book = ledger((await request.search?.party()) ?? sql`true`);
    return {
      source: sql`(select *, bool_or(shown) over party as moved,
            case sign(sum(added - taken) over party)
              when 1 then 'owing' when -1 then 'in_advance' else 'settled' end as standing
          from (${movements(request, book, 'party_id')}) movements
          window party as (partition by party_id)) accounts
        where moved or standing <> 'settled'`,
      figures,
      group: byPosition,
      line: byParty,
    };
  },
  drill(request, party) {
    const invoiceNo = request.search?.invoiceNo;
    const forInvoice =
      invoiceNo && sql`exists (select from invoices where id = receipts.invoice_id and ${invoiceNo})`;
    const book = ledger(sql`party_id = ${party}`, invoiceNo, forInvoice);
    return byParty.isKey(party) && runningView(request, { book, names, group: byMonth });
  },
};
