import { sql } from 'kysely';
import { byPayee, readLabel } from '../../books/groupings.js';
import { payeeKey, refuseWhatCannotApply } from '../../books/listing.js';
import { readRequest } from '../../books/request.js';
import { readPans } from '../../books/tds.js';
import { listVouchers } from '../../books/vouchers.js';
import { readReport } from '../index.js';

/**
 * Where a payee stands, from the same list and reports that each figure opens. `paging` is for their `vouchers`,
 * and `reportPaging` for the replies of the `unpaid` trips and the `diesel` entries.
 */
export async function readPayee(input, { paging, reportPaging }) {
  refuseWhatCannotApply({ name: 'a payee', parameters: [] }, input.query);
  const { from, to } = input.query;
  const request = readRequest({ ...input, query: { from, to } });
  const asking = (query) => ({ ...input, query: { ...request.range, ...query } });

  const { rows } = await sql`select ${payeeKey(input.params.payee)} as key`.execute(request.trx);
  const [{ key }] = rows;
  const vouchers = await listVouchers(asking({ ...paging, payee: key }));
  const unpaid = await readReport('unpaid-trips', asking({ ...reportPaging, payee: key }));
  const diesel = await readReport('diesel-recovery', asking({ ...reportPaging, drill: key }));
  const [pan] = await readPans(request, [{ key, totals: vouchers.totals }]);

  const summary = {
    ...pan,
    ...request.range,
    as_of: request.today,
    name: (await readLabel(request, byPayee(request), key)) || null,
    totals: vouchers.totals,
    unpaid: unpaid.groups[0]?.totals ?? { ...unpaid.totals, paid_unlinked: '0.00' },
    unlinked_range: unpaid.groups[0]?.unlinked_range ?? null,
    diesel: diesel.totals,
  };
  return { summary, vouchers, unpaid, diesel };
}

/** A payee's figures, with a page of their vouchers. */
export async function readPayeePage(input) {
  const { page, page_size } = input.query;
  const { summary, vouchers } = await readPayee(input, {
    paging: { page, page_size },
    reportPaging: { rows: 'none', page: 1, page_size: 1 },
  });
  return { ...vouchers, ...summary };
}
