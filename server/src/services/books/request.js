import { sql } from 'kysely';
import { isIsoDate } from '../../../../common/dates.js';
import { MAX_RANGE_YEARS } from '../../../../common/limits.js';
import { monthRange, rangeProblem } from '../../../../common/ranges.js';
import { ApiError } from '../../errors.js';
import { readSearch } from './search.js';

const RANGE_MESSAGES = {
  invalid_range: 'from must not be later than to',
  range_too_long: `Choose a shorter range: from and to may span ${MAX_RANGE_YEARS} years at most`,
};

function readRange({ from, to }, today) {
  for (const [name, date] of Object.entries({ from, to })) {
    if (date !== undefined && !isIsoDate(date)) {
      throw new ApiError('invalid_request', `${name} must be a date as YYYY-MM-DD, not "${date}"`);
    }
  }
  if (!from && !to) return monthRange(today);
  if (!from || !to) throw new ApiError('invalid_range', 'from and to must be given together');
  const problem = rangeProblem(from, to);
  if (problem) throw new ApiError(problem, RANGE_MESSAGES[problem]);
  return { from, to };
}

export const between = (from, to) => sql`date between ${from}::date and ${to}::date`;

/** The conditions that are present, joined. An absent one is a filter that was not asked for. */
export const allOf = (...conditions) => sql`(${sql.join(conditions.filter(Boolean), sql` and `)})`;

/**
 * Checks a request and returns what every query needs of it. `scope` is the condition for the
 * company's records in the range; `search` is undefined when nothing is searched for.
 */
export function readRequest(input, { allDates = false } = {}) {
  const { trx, companyId, query, today } = input;
  const range = allDates ? undefined : readRange(query, today);
  const owned = sql`company_id = ${companyId}`;
  return {
    ...input,
    range,
    owned,
    scope: allOf(owned, range && between(range.from, range.to)),
    search: readSearch(trx, owned, query.q, query.match),
  };
}
