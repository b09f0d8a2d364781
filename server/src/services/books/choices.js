import { sql } from 'kysely';
import { omitNullNamesake, withNamesakes } from './groupings.js';
import { readItems } from './items.js';
import { allOf, readRequest } from './request.js';

// search_text is the folded name. A blank one comes last.
const BY_NAME = sql`nullif(search_text, ''), id`;

/** A page of the rows of `table` that meet `matches`, or of the one with `id`. Neither changes a namesake's number. */
async function readChoices(request, table, { fields, matches, id }) {
  const where = allOf(sql`true`, matches, id && sql`id = ${id}`);
  const all = withNamesakes(sql`${table} where ${request.owned}`);
  const page = await readItems(
    request,
    sql`select id, namesake, ${fields} from ${all} where ${where} order by ${BY_NAME}`,
  );
  return { ...page, items: page.items.map(omitNullNamesake) };
}

/** The parties that a list or a report can be narrowed to. */
export async function listParties(input) {
  const request = readRequest(input, { allDates: true });
  const matches = await request.search?.partyChoice();
  return readChoices(request, sql`parties`, { fields: sql`name, contact`, matches, id: input.query.party });
}

/** The trucks that a list or a report can be narrowed to. */
export async function listTrucks(input) {
  const request = readRequest(input, { allDates: true });
  const matches = await request.search?.truckChoice();
  return readChoices(request, sql`trucks`, { fields: sql`reg_no`, matches, id: input.query.truck });
}
