import { sql } from 'kysely';
import { lacksPan } from '../../../../common/exports/rows.js';
import { quotient } from '../engine/figures.js';
import { keysOf } from './groupings.js';

// What a TDS return needs besides the amounts: each payee's PAN, and the rate deducted.

// The first test is the one that the index of PANs answers.
const HAS_PAN = "payee_pan is not null and fleet_tidy(payee_pan) <> ''";

/** SQL for TDS as a percentage of gross, null at zero gross. */
export const tdsPercent = (tds, gross) => `trim_scale(${quotient(`100 * ${tds}`, gross, 2)})`;

/** SQL for the PAN on the latest voucher that has one, of the payee whose `company_id` and `payee_key` are in `row`. */
export const latestPan = (row) => `(select fleet_tidy(payee_pan) from vouchers
  where company_id = ${row}.company_id and payee_key = ${row}.payee_key and ${HAS_PAN}
    and payee_key <> fleet_key('')
  order by date desc, entry_no desc, id desc limit 1)`;

/** Whether any of the company's vouchers has a PAN. Where none has, a payee without one is no oversight. */
export async function recordsPans({ trx, owned }) {
  const { rows } = await sql`select from vouchers where ${owned} and ${sql.raw(HAS_PAN)} limit 1`.execute(
    trx,
  );
  return rows.length > 0;
}

/** The `pan` of each of some payees, and `pan_missing` for one who had TDS deducted and should have one. */
export async function readPans(request, payees) {
  const { trx, companyId } = request;
  const { rows } = await sql`select payee_key, ${sql.raw(latestPan('payee'))} as pan
    from (select ${companyId}::uuid as company_id, unnest(${keysOf(payees)}) as payee_key) payee`.execute(
    trx,
  );
  const pans = new Map(rows.map((row) => [row.payee_key, row.pan]));
  const isExpected = await recordsPans(request);
  return payees.map(({ key, totals }) => {
    const pan = pans.get(key);
    return { key, pan, pan_missing: lacksPan({ pan, tds: totals.tds }, isExpected) };
  });
}
