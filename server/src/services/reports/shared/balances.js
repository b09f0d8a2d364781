import { sql } from 'kysely';
import { tableOf } from '../../books/records.js';
import { between } from '../../books/request.js';
import { money } from '../../engine/figures.js';

/**
 * A book with a running balance, such as a ledger.
 * @typedef {object} Book
 * @property {string} addedAs Its name for what raises the balance
 * @property {string} takenAs Its name for what lowers it
 * @property {Posting[]} postings In the order that they take within a day
 *
 * @typedef {object} Posting
 * @property {string} type A type of record
 * @property {string} amount The column that it posts
 * @property {boolean} [adds] Whether it raises the balance
 * @property {Sql} [from] A subquery in place of the record's table
 * @property {Sql} where Which records belong to the book
 * @property {Sql} [matches] Which of them a search shows. The others still move the balance.
 *
 * @typedef {import('../../engine/view.js').Sql} Sql
 */

const unionOf = (queries) => sql.join(queries, sql` union all `);
const sourceOf = ({ type, from }) => from ?? tableOf(type);
const isMatch = ({ matches = sql`true` }) => sql`coalesce(${matches}, false)`;

function sides({ adds }, amount) {
  return adds ? sql`${amount} as added, 0.00 as taken` : sql`0.00 as added, ${amount} as taken`;
}

/** The four figures of a book, from its `movements`. */
const balanceFigures = ({ addedAs, takenAs }) => ({
  opening: money('added - taken', 'earlier'),
  [addedAs]: money('added', 'shown'),
  [takenAs]: money('taken', 'shown'),
  closing: money('added - taken'),
});

/**
 * A book's sums for each value of `column`, from its first record to the end of the range. Each is of records
 * `earlier` than the range, or `shown` in it, or neither, being hidden by a search.
 */
function movements({ owned, range }, book, column) {
  const sumsOf = (
    posting,
  ) => sql`select ${sql.ref(column)}, earlier, not earlier and matched as shown, records,
      ${sides(posting, sql`amount`)}
    from (
      select ${sql.ref(column)}, date < ${range.from}::date as earlier, ${isMatch(posting)} as matched,
        count(*) as records, sum(${sql.ref(posting.amount)}) as amount
      from ${sourceOf(posting)} where ${owned} and ${posting.where} and date <= ${range.to}::date
      group by 1, 2, 3) sums`;
  return unionOf(book.postings.map(sumsOf));
}

function entriesBetween({ owned }, book, from, to) {
  const entriesOf = (posting, turn) => sql`select ${sql.lit(posting.type)} as type, id, date,
      ${sql.lit(turn)} as turn, entry_no, ${isMatch(posting)} as shown, ${sides(posting, sql.ref(posting.amount))}
    from ${sourceOf(posting)} where ${owned} and ${posting.where} and ${between(from, to)}`;
  return unionOf(book.postings.map(entriesOf));
}

/**
 * A view of a book's records by `period`, each with the balance after it.
 * @param {Book} book
 */
export function runningView(request, book, period) {
  // A page runs on from the opening balance of its first group, so earlier records are not read again.
  function findRecords(view, groups, { offset, limit }) {
    const { from } = period.span(groups[0].key, request.range);
    const { to } = period.span(groups.at(-1).key, request.range);
    const order = sql`order by date, turn, entry_no, id`;
    return sql`select type, id, ${sql.raw(period.key)} as group_key, balance,
        added as ${sql.ref(book.addedAs)}, taken as ${sql.ref(book.takenAs)}
      from (
        select *, ${groups[0].totals.opening}::numeric
          + sum(added - taken) over (${order} rows unbounded preceding) as balance
        from (${entriesBetween(request, book, from, to)}) entries) running
      where shown ${order} offset ${offset} limit ${limit}`;
  }
  return {
    from: sql`(${movements(request, book, 'date')}) movements`,
    where: sql`true`,
    rowCount: 'coalesce(sum(records) filter (where shown), 0)',
    figures: balanceFigures(book),
    carried: { change: 'closing', balances: ['opening', 'closing'] },
    group: period,
    findRecords,
  };
}

/**
 * The start of a view with a summary line for each account of a book, which `line` tells apart. Its rows have
 * their account's `final_balance`. An account with neither a balance nor a movement is left out.
 * @param {Book} book
 */
export function accountsView(request, book, line) {
  return {
    from: sql`(
      select *, bool_or(shown) over account as has_moved, sum(added - taken) over account as final_balance
      from (${movements(request, book, line.column)}) movements
      window account as (partition by ${sql.ref(line.column)})) accounts`,
    where: sql`(has_moved or final_balance <> 0)`,
    figures: balanceFigures(book),
    line,
  };
}
