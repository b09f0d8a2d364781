import { sql } from 'kysely';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits.js';
import { ApiError } from '../../errors.js';

const TRUCK_PUNCTUATION = /[\s.-]/g;
const CONTACT_PUNCTUATION = /[\s()[\]-]/g;
const TEXT = sql`search_text`;
const FIRST_COLUMN = sql`split_part(search_text, E'\\n', 1)`;

const contains = (folded, term) =>
  term && sql`${folded} like '%' || fleet_fold(${term.replace(/[\\%_]/g, '\\$&')}) || '%'`;

const isOneOf = (column, ids) => ids.length > 0 && sql`${sql.ref(column)} = any(${ids}::uuid[])`;

function anyOf(...conditions) {
  const present = conditions.filter(Boolean);
  return present.length > 0 ? sql`(${sql.join(present, sql` or `)})` : sql`false`;
}

function readTerm(q = '') {
  const term = q.trim();
  if ([...term].length > MAX_SEARCH_LENGTH) {
    throw new ApiError('invalid_request', `q may have ${MAX_SEARCH_LENGTH} characters at most`);
  }
  return term;
}

/**
 * The SQL conditions that `q` stands for, by what they search, or undefined for a blank `q`.
 * Names are matched to ids first, so that the planner knows how rare the search is.
 */
export async function readSearch(trx, owned, q) {
  const term = readTerm(q);
  if (!term) return undefined;

  const text = contains(TEXT, term);
  const plate = contains(sql`plate_text`, term.replace(TRUCK_PUNCTUATION, ''));
  const { rows } = await sql`select
    array(select id::text from trucks where ${owned} and ${anyOf(text, plate)}) as trucks,
    array(select id::text from parties where ${owned} and ${text}) as parties`.execute(trx);
  const truck = isOneOf('truck_id', rows[0].trucks);
  const party = isOneOf('party_id', rows[0].parties);

  // Steps through an index from one distinct key to the next, and tests one spelling of each.
  async function freeText(table, column) {
    const key = sql.ref(`${column}_key`);
    const next = (after) => sql`(select ${key} as key, ${sql.ref(column)} as spelling
      from ${sql.table(table)} where ${owned} and ${after} order by ${key} limit 1)`;
    const found = await sql`with recursive keys as (
        ${next(sql`true`)} union all select later.* from keys, lateral ${next(sql`${key} > keys.key`)} later)
      select key from keys where ${contains(sql`fleet_fold(spelling)`, term)}`.execute(trx);
    const keys = found.rows.map((row) => row.key);
    return isOneOf(`${column}_key`, keys);
  }

  const invoiceNo = sql`(${text} and ${contains(FIRST_COLUMN, term)})`;
  return {
    text,
    invoiceNo,
    truck: anyOf(truck),
    party: anyOf(party),
    trip: anyOf(text, truck, party),
    bill: anyOf(text, party),
    invoice: anyOf(text, contains(sql`contact_text`, term.replace(CONTACT_PUNCTUATION, ''))),
    debt: anyOf(invoiceNo, party),
    voucher: anyOf(
      text,
      truck && sql`exists (select from trips where ${owned} and voucher_id = vouchers.id and ${truck})`,
    ),
    destination: async () => anyOf(await freeText('trips', 'destination')),
    fuel: async () => anyOf(await freeText('fuel_entries', 'pump'), truck),
  };
}
