import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUp, exact, groupedBy } from './books/exact.js';
import { truckOwner } from './books/expectedOwners.js';
import { inRange } from './books/expectedParts.js';
import { rowsOf, useOffice } from './books/office.js';
import { forRandomBooks } from './books/randomBooks.js';

const office = useOffice();

function trucksFuelledForSeveralOwners(books) {
  const ownersOf = ({ rows }) => new Set(rows.map((entry) => truckOwner(books, entry)).filter(Boolean));
  return groupedBy(books.fuel_entries, (entry) => entry.truck_id).filter((truck) => ownersOf(truck).size > 1);
}

test("diesel given and own trucks' fuel make the Diesel Report, and diesel deducted is the vouchers'", async () => {
  let changedHands = 0;
  await forRandomBooks(office, { seed: 40, numRuns: 20 }, async ({ company, books, range }) => {
    changedHands += trucksFuelledForSeveralOwners(books).length;
    const { given, deducted } = (await company.report('diesel-recovery', range)).totals;
    const ownFuel = inRange(books.fuel_entries, range).filter((entry) => !truckOwner(books, entry));
    const { amount } = (await company.report('diesel', range)).totals;
    assert.equal(exact(given) + addUp(ownFuel, 'amount'), exact(amount));
    assert.equal(deducted, (await company.get('/vouchers', range)).totals.diesel_deduction);
  });
  assert.ok(changedHands > 0, 'these books must have trucks that change hands');
});

test("a payee's page, and each report narrowed to them, has their figures in the whole reports", () =>
  forRandomBooks(office, { seed: 41, numRuns: 6 }, async ({ company, range }) => {
    const pageOf = (payee) => company.get(`/payees/${payee}`, range);

    for (const group of (await company.report('unpaid-trips')).groups) {
      assert.deepEqual((await company.report('unpaid-trips', { payee: group.key })).groups, [group]);
      assert.deepEqual((await pageOf(group.key)).unpaid, group.totals);
    }
    for (const line of rowsOf(await company.report('diesel-recovery', range))) {
      const { label, payee, drill, ...figures } = line;
      assert.deepEqual(rowsOf(await company.report('diesel-recovery', { ...range, payee })), [line]);
      const page = await pageOf(payee);
      assert.deepEqual([page.name, page.diesel], [label, figures]);
    }
  }));
