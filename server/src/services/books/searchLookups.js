import { sql } from 'kysely';

const FEW_TRIPS = 5000;

const isOneOf = (value, keys) => keys.length > 0 && sql`${value} = any(${keys}::uuid[])`;

/** Remembers the answer for each term, which Find asks about once for every kind of record. */
function remembered(lookUp) {
  const answers = new Map();
  return (term) => {
    if (!answers.has(term)) answers.set(term, lookUp(term));
    return answers.get(term);
  };
}

/**
 * Conditions that find a row by a term in something that it refers to, or false where nothing has the term.
 * Names are matched to keys first, so that the planner knows how rare the search is.
 */
export function createLookups(trx, owned) {
  const keysOf = async (query) => (await query.execute(trx)).rows.map((row) => row.key);

  const truckIds = remembered((term) =>
    keysOf(sql`select id as key from trucks where ${owned} and ${term.inTruck}`),
  );
  const partyIds = remembered((term) =>
    keysOf(sql`select id as key from parties where ${owned} and ${term.inRecord}`),
  );
  const truck = async (term) => isOneOf(sql`truck_id`, await truckIds(term));

  // Steps through an index from one distinct key to the next, and tests one spelling of each.
  function freeTextKeys(table, column, term) {
    const key = sql.ref(`${column}_key`);
    const first = (condition) => sql`(
      select ${key} as key, ${sql.ref(column)} as spelling from ${sql.table(table)}
      where ${owned} and ${condition} order by ${key} limit 1)`;
    return keysOf(sql`
      with recursive keys as (
        ${first(sql`${key} is not null`)}
        union all
        select later.* from keys, lateral ${first(sql`${key} > keys.key`)} later)
      select key from keys where ${term.inText(sql`spelling`)}`);
  }

  // A few trips lead straight to their vouchers. With many, asking each voucher is quicker. Neither is
  // a join, which the planner would run again for every voucher that its statistics do not know of yet.
  async function paidTruck(term) {
    const ofTrucks = await truck(term);
    if (!ofTrucks) return false;
    const paid = sql`select voucher_id from trips where ${owned} and ${ofTrucks}`;
    const { rows } = await sql`
      select count(*) as trips, array_remove(array_agg(distinct voucher_id), null)::text[] as ids
      from (${paid} limit ${sql.lit(FEW_TRIPS + 1)}) paid`.execute(trx);
    const [{ trips, ids }] = rows;
    if (trips > FEW_TRIPS) return sql`exists (select from (${paid}) paid where voucher_id = id)`;
    return isOneOf(sql`id`, ids ?? []);
  }

  async function owner(term, key) {
    const payees = await freeTextKeys('vouchers', 'payee', term);
    const owners = await freeTextKeys('trips', 'owner', term);
    return isOneOf(key, [...new Set([...payees, ...owners])]);
  }

  return {
    truck,
    paidTruck,
    owner,
    party: async (term) => isOneOf(sql`party_id`, await partyIds(term)),
    pump: async (term) => isOneOf(sql`pump_key`, await freeTextKeys('fuel_entries', 'pump', term)),
    destination: async (term) =>
      isOneOf(sql`destination_key`, await freeTextKeys('trips', 'destination', term)),
    invoiceNumber: (term) =>
      sql`exists (select from invoices where ${owned} and id = invoice_id and ${term.inNumber})`,
  };
}
