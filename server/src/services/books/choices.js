import { sql } from 'kysely';
import { readItems } from './items.js';
import { allOf, readRequest } from './request.js';

// search_text is the folded name. A blank one comes last.
const BY_NAME = sql`nullif(search_text, ''), id`;

/** The parties that a list or a report can be narrowed to. */
export async function listParties(input) {
  const request = readRequest(input, { allDates: true });
  const { owned, search, query } = request;
  const where = allOf(owned, await search?.partyChoice(), query.party && sql`id = ${query.party}`);
  return readItems(request, sql`select id, name, contact from parties where ${where} order by ${BY_NAME}`);
}

/** The trucks that a list or a report can be narrowed to. */
export async function listTrucks(input) {
  const request = readRequest(input, { allDates: true });
  const { owned, search, query } = request;
  const where = allOf(owned, await search?.truckChoice(), query.truck && sql`id = ${query.truck}`);
  return readItems(request, sql`select id, reg_no from trucks where ${where} order by ${BY_NAME}`);
}
