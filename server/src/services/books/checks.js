import { sql } from 'kysely';
import { CHECKS } from '../../../../common/books/checks.js';
import { FINDINGS } from './findings.js';
import { readItems } from './items.js';
import { readRequest } from './request.js';

// One statement for each query: in a union, every parallel worker would repeat the largest join.
async function countFindings(request, key) {
  let count = 0;
  for (const query of FINDINGS[key].queries) {
    const { rows } = await sql`select count(*) from (${query(request)}) found`.execute(request.trx);
    count += rows[0].count;
  }
  return count;
}

/** How many things each check finds. */
export async function readChecks(input) {
  const request = readRequest(input);
  const items = [];
  for (const key of Object.keys(CHECKS)) items.push({ key, count: await countFindings(request, key) });
  return { as_of: request.today, ...request.range, items };
}

/** A page of what one check finds. */
export function listFindings(input) {
  const request = readRequest(input, CHECKS[input.params.key]);
  const { queries, order } = FINDINGS[input.params.key];
  const found = sql.join(
    queries.map((query) => query(request)),
    sql` union all `,
  );
  return readItems(request, sql`select * from (${found}) found order by ${order}, id`);
}
