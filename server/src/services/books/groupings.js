import { sql } from 'kysely';
import { isUuid } from '../../../../common/books/ids.js';

// Besides what the engine asks of a grouping (engine/view.js), ours may have:
//   narrow(keys)  the `where` and `order` that find the records of some groups, in the order of their keys
//   isKey(text)   whether text can be one of its keys

const BLANK = sql.lit('(blank)');
const SPELLINGS_COMPARED = 9;

export const keysOf = (entries) => sql`${[...new Set(entries.map(({ key }) => key))]}::uuid[]`;

export const oneGroup = { key: "'all'::text", label: () => '', narrow: () => ({}) };

function byId(column, name) {
  const id = sql.ref(column);
  function narrow(keys) {
    const positions = JSON.stringify(Object.fromEntries(keys.map((key, position) => [key, position])));
    return {
      where: sql`${id} = any(${keys}::uuid[])`,
      order: sql`(${positions}::text::jsonb ->> ${id}::text)::int`,
    };
  }
  return { column, key: column, name, narrow, isKey: isUuid };
}

/** The trucks or parties in `source`. Those that share a name are numbered as its `namesake` 1, 2 and so on. */
export const withNamesakes = (source) => sql`(
  select *, case when count(*) over same_name > 1 then row_number() over (same_name order by id) end as namesake
  from ${source} window same_name as (partition by search_text)) numbered`;

export const omitNullNamesake = (row) => ({ ...row, namesake: row.namesake ?? undefined });

/** Trucks or parties, which go by id. */
function byRegister({ trx, owned }, { table, column, label, details = [] }) {
  const register = sql`${sql.table(table)} where ${owned}`;
  const name = sql`select case when search_text = '' then ${BLANK} else ${sql.ref(label)} end as label,
      search_text as label_order
    from ${register} and id = keys.key`;

  async function readDetails(entries) {
    const fields = sql.join(['namesake', ...details].map((field) => sql.ref(field)));
    const names = sql`select search_text from ${register} and id = any(${keysOf(entries)})`;
    const named = withNamesakes(sql`${register} and search_text in (${names})`);
    const { rows } = await sql`select id as key, ${fields} from ${named}`.execute(trx);
    return rows.map(omitNullNamesake);
  }
  return { ...byId(column, name), details: [readDetails] };
}

export const byTruck = (request) => ({
  ...byRegister(request, { table: 'trucks', column: 'truck_id', label: 'reg_no' }),
  isBlank: sql`truck_id = any(array(select id from trucks where ${request.owned} and compact_text = ''))`,
});

export const byParty = (request) =>
  byRegister(request, { table: 'parties', column: 'party_id', label: 'name', details: ['contact'] });

function commonestSpelling(owned, table, column) {
  const key = sql.ref(`${column}_key`);
  // As a range, the key stays in the order, which only its own index can give.
  const latest = sql`select ${sql.ref(column)} as spelling from ${sql.table(table)}
    where ${owned} and ${key} between keys.key and keys.key
    order by ${key} desc, date desc limit ${sql.lit(SPELLINGS_COMPARED)}`;
  return sql`(select mode() within group (order by btrim(spelling) collate "C") from (${latest}) latest)`;
}

/** Free text, however it was typed, under the `spelling` that a query finds for its key. Blank text comes last. */
function byFreeText(keyColumn, spelling) {
  // The offset keeps the spelling from being looked up once for each use.
  return byId(
    keyColumn,
    sql`select case tidied when '' then ${BLANK} else tidied end as label,
        nullif(fleet_fold(tidied), '') collate "C" as label_order
      from (select fleet_tidy(${spelling}) as tidied offset 0) spelt`,
  );
}

export const byDestination = ({ owned }) =>
  byFreeText('destination_key', commonestSpelling(owned, 'trips', 'destination'));

export const byPump = ({ owned }) => byFreeText('pump_key', commonestSpelling(owned, 'fuel_entries', 'pump'));

/** Payees and truck owners are the same people. One who has never been paid is spelt as on their trips. */
export const byPayee = ({ owned }) =>
  byFreeText(
    'payee_key',
    sql`coalesce(${commonestSpelling(owned, 'vouchers', 'payee')}, ${commonestSpelling(owned, 'trips', 'owner')})`,
  );

/** The label of one key of a grouping, or blank if there is no such key. */
export async function readLabel({ trx }, grouping, key) {
  if (!grouping.name) return grouping.label(key);
  const { rows } = await sql`select label
    from (select ${key}::uuid as key) keys, lateral (${grouping.name}) name`.execute(trx);
  return rows[0]?.label ?? '';
}

/** A grouping whose groups or lines also get what `readDetails(entries)` finds for them. */
export const withDetails = (grouping, readDetails) => ({
  ...grouping,
  details: [...(grouping.details ?? []), readDetails],
});
