import { sql } from 'kysely';
import { MAX_SEARCH_LENGTH } from '../../../../common/limits.js';
import { ApiError } from '../../errors.js';

const TRUCK_PUNCTUATION = /[\s.-]/g;
const CONTACT_PUNCTUATION = /[\s()[\]-]/g;
const FEW_TRUCKS = 100;
const TEXT = sql`search_text`;
const FIRST_COLUMN = sql`split_part(search_text, E'\\n', 1)`;

// The planner would try a trigram index for any LIKE, even one with no trigram, and then read all of it.
const hasTrigram = (term) => term.length >= 3 && /[a-z0-9]/i.test(term);

function contains(folded, term) {
  if (!hasTrigram(term)) return term && sql`strpos(${folded}, fleet_fold(${term})) > 0`;
  return sql`${folded} like '%' || fleet_fold(${term.replace(/[\\%_]/g, '\\$&')}) || '%'`;
}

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
 * Names are matched to keys first, so that the planner knows how rare the search is.
 */
export function readSearch(trx, owned, q) {
  const term = readTerm(q);
  if (!term) return undefined;

  const text = contains(TEXT, term);
  const invoiceNo = sql`(${text} and ${contains(FIRST_COLUMN, term)})`;
  const plate = contains(sql`plate_text`, term.replace(TRUCK_PUNCTUATION, ''));
  const contact = contains(sql`contact_text`, term.replace(CONTACT_PUNCTUATION, ''));

  const keysOf = async (query) => (await query.execute(trx)).rows.map((row) => row.key);
  const truckIds = () => keysOf(sql`select id as key from trucks where ${owned} and ${anyOf(text, plate)}`);
  const truck = async () => isOneOf('truck_id', await truckIds());
  const party = async () =>
    isOneOf('party_id', await keysOf(sql`select id as key from parties where ${owned} and ${text}`));

  // Steps through an index from one distinct key to the next, and tests one spelling of each.
  async function freeText(table, column) {
    const key = sql.ref(`${column}_key`);
    const next = (after) => sql`(select ${key} as key, ${sql.ref(column)} as spelling
      from ${sql.table(table)} where ${owned} and ${after} order by ${key} limit 1)`;
    const keys = await keysOf(sql`with recursive keys as (
        ${next(sql`true`)} union all select later.* from keys, lateral ${next(sql`${key} > keys.key`)} later)
      select key from keys where ${contains(sql`fleet_fold(spelling)`, term)}`);
    return isOneOf(`${column}_key`, keys);
  }

  // The trips of a few trucks lead straight to their vouchers. With many, asking each voucher is quicker.
  async function voucher() {
    const ids = await truckIds();
    if (ids.length === 0) return text;
    const paid = sql`select voucher_id from trips where ${owned} and ${isOneOf('truck_id', ids)}`;
    return ids.length <= FEW_TRUCKS
      ? sql`id in (${paid} union all select id from vouchers where ${owned} and ${text})`
      : anyOf(text, sql`exists (${paid} and voucher_id = vouchers.id)`);
  }

  return {
    text,
    invoiceNo,
    voucher,
    truck: async () => anyOf(await truck()),
    party: async () => anyOf(await party()),
    trip: async () => anyOf(text, await truck(), await party()),
    bill: async () => anyOf(text, await party()),
    invoice: async () => anyOf(text, contact),
    debt: async () => anyOf(invoiceNo, await party()),
    destination: async () => anyOf(await freeText('trips', 'destination')),
    fuel: async () => anyOf(await freeText('fuel_entries', 'pump'), await truck()),
  };
}
