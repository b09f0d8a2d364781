import { sql } from 'kysely';
import { DETAILED_TYPES } from '../../../../common/books/records.js';
import { ApiError } from '../../errors.js';
import { readItems, rowsNeeded } from './items.js';
import { NEWEST_FIRST, tableOf } from './records.js';
import { readRequest } from './request.js';
import { isOwnNumber, readSearchText } from './searchTerms.js';

function newestOfType(request, type, { where, isNumberMatch }) {
  return sql`(
    select ${sql.lit(type)} as type, ${sql.lit(DETAILED_TYPES.indexOf(type))} as type_order,
      ${sql.lit(isNumberMatch)} as number_match, id, date, entry_no
    from ${tableOf(type)} where ${request.owned} and ${where}
    order by ${NEWEST_FIRST} limit ${rowsNeeded(request)})`;
}

/** Records of any date that match a search loosely: first those whose own number it is, then the newest. */
export async function findRecords(input) {
  const { q, type: onlyType, match } = input.query;
  const text = readSearchText(q);
  if (!text) throw new ApiError('invalid_request', 'q must not be blank');
  const request = readRequest({ ...input, query: { ...input.query, match: 'loose' } }, { allDates: true });

  const parts = [];
  for (const type of onlyType ? [onlyType] : DETAILED_TYPES) {
    const byNumber = isOwnNumber(type, text);
    parts.push(newestOfType(request, type, { where: byNumber, isNumberMatch: true }));
    if (match === 'number') continue;
    const otherwise = sql`${await request.search[type]()} and not ${byNumber}`;
    parts.push(newestOfType(request, type, { where: otherwise, isNumberMatch: false }));
  }
  const found = sql.join(parts, sql` union all `);
  return readItems(
    request,
    sql`select * from (${found}) found order by number_match desc, date desc, type_order, entry_no desc, id desc`,
  );
}
