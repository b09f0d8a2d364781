import { sql } from 'kysely';
import { RECORDS } from '../books/records.js';
import { between } from '../books/request.js';
import { money } from '../engine/figures.js';

// A book is a list of postings, in the order that they take within a day.
//   type, amount   the kind of record, and the column that it posts
//   adds           whether it raises the balance
//   where          which records belong to the book
//   matches        which of them a search shows; the others still move the balance

const unionOf = (book, select) => sql.join(book.map(select), sql` union all `);
const tableOf = ({ type }) => sql.table(RECORDS[type].table);
const isShown = ({ matches = sql`true` }) => sql`coalesce(${matches}, false)`;

function sides({ adds }, value) {
  return adds ? sql`${value} as added, 0.00 as taken` : sql`0.00 as added, ${value} as taken`;
}

/** The four figures of a book, under the names that it has for what comes in and what goes out. */
export const balanceFigures = ([inName, outName], balance) => ({
  opening: { ...money('added - taken', 'earlier'), ...balance },
  [inName]: money('added', 'shown'),
  [outName]: money('taken', 'shown'),
  closing: { ...money('added - taken'), ...balance },
});

/** A book's sums for each value of `column`, from its first record to the end of the range. */
export function movements({ owned, range }, book, column) {
  return unionOf(
    book,
    (posting) => sql`select ${sql.ref(column)}, earlier, not earlier and matched as shown, records,
        ${sides(posting, sql`amount`)}
      from (select ${sql.ref(column)}, date < ${range.from}::date as earlier, ${isShown(posting)} as matched,
          count(*) as records, sum(${sql.ref(posting.amount)}) as amount
        from ${tableOf(posting)} where ${owned} and ${posting.where} and date <= ${range.to}::date
        group by 1, 2, 3) sums`,
  );
}

/** A view of a book's records by period, each with the balance after it. */
export function runningView(request, { book, names, group }) {
  return {
    source: sql`(${movements(request, book, 'date')}) movements`,
    size: 'coalesce(sum(records) filter (where shown), 0)',
    figures: balanceFigures(names, { isBalance: true }),
    group,
    // A page runs on from the opening balance of its first group, so earlier records are not read again.
    records(groups, { offset, limit }) {
      const days = (index) => group.span(groups.at(index).key, request.range);
      const postings = unionOf(
        book,
        (posting, turn) => sql`select ${sql.lit(posting.type)} as type, id, date, ${sql.lit(turn)} as turn,
            entry_no, ${isShown(posting)} as shown, ${sides(posting, sql.ref(posting.amount))}
          from ${tableOf(posting)}
          where ${request.owned} and ${posting.where} and ${between(days(0).from, days(-1).to)}`,
      );
      const order = sql`order by date, turn, entry_no, id`;
      return sql`select type, id, added as ${sql.ref(names[0])}, taken as ${sql.ref(names[1])}, balance
        from (select *, ${groups[0].totals.opening}::numeric
            + sum(added - taken) over (${order} rows unbounded preceding) as balance
          from (${postings}) postings) running
        where shown ${order} offset ${offset} limit ${limit}`;
    },
  };
}
