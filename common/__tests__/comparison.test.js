import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changeSince, comparedRange } from '../comparison.js';
import { rangeProblem } from '../ranges.js';

const rangeOf = (text) => text && { from: text.slice(0, 10), to: text.slice(-10) };

const PERIODS = [
  ['this month', '2027-01-01 2027-01-31', '2027-01-06', '2026-12-01 2026-12-06'],
  [
    'this month, on a day that the last lacks',
    '2027-03-01 2027-03-31',
    '2027-03-30',
    '2027-02-01 2027-02-28',
  ],
  ['this month, on its first day', '2027-01-01 2027-01-31', '2027-01-01', '2026-12-01 2026-12-01'],
  ['this month, on its last day', '2027-02-01 2027-02-28', '2027-02-28', '2027-01-01 2027-01-28'],
  ['this financial year', '2026-04-01 2027-03-31', '2027-01-06', '2025-04-01 2026-01-06'],
  ['this financial year, on a leap day', '2027-04-01 2028-03-31', '2028-02-29', '2026-04-01 2027-02-28'],
  ['all of November', '2026-11-01 2026-11-30', '2027-01-06', '2026-10-01 2026-10-31'],
  ['a whole quarter', '2026-10-01 2026-12-31', '2027-01-06', '2026-07-01 2026-09-30'],
  ['ten days', '2026-12-10 2026-12-19', '2027-01-06', '2026-11-30 2026-12-09'],
  ['ten days, of which six have passed', '2027-01-01 2027-01-10', '2027-01-06', '2026-12-22 2026-12-27'],
  ['today', '2027-01-06 2027-01-06', '2027-01-06', '2027-01-05 2027-01-05'],
  ['next month', '2027-02-01 2027-02-28', '2027-01-06', null],
  ['1,096 days, which without a leap day pass three years', '2023-03-02 2026-03-01', '2027-01-06', null],
  ['the first month that can be asked for', '1000-01-01 1000-01-31', '2027-01-06', null],
];

for (const [name, range, today, expected] of PERIODS) {
  test(`${name} is compared with ${expected ?? 'nothing'}`, () => {
    assert.deepEqual(comparedRange(rangeOf(range), today), rangeOf(expected));
  });
}

test('the compared days come before the range, and the server accepts them', () => {
  const day = (number) => new Date(Date.UTC(2023, 0, number)).toISOString().slice(0, 10);
  const property = fc.property(fc.nat(1500), fc.nat(1094), fc.nat(2000), (start, length, passed) => {
    const range = { from: day(start), to: day(start + length) };
    const { from, to } = comparedRange(range, day(start + passed));
    assert.ok(to < range.from);
    assert.equal(rangeProblem(from, to), null);
  });
  fc.assert(property, { seed: 14, numRuns: 2000 });
});

const CHANGES = [
  ['239650.00', '268400.00', 'up', 12],
  ['122400.00', '112630.00', 'down', 8],
  ['200.00', '201.00', 'up', 1],
  ['200.00', '200.99', 'up', 0],
  ['500.00', '-250.00', 'down', 150],
  ['90071992547409.92', '90071992547409.93', 'up', 0],
  ['0.00', '5000.00', 'up', null],
  ['-0.50', '0.25', 'up', null],
  ['0.00', '0.00', 'same', null],
  [11, 11, 'same', 0],
  [14, 16, 'up', 14],
];

for (const [earlier, current, direction, percent] of CHANGES) {
  test(`from ${earlier} to ${current} is ${direction}, by ${percent ?? 'no'} percent`, () => {
    assert.deepEqual(changeSince(earlier, current), { direction, percent });
  });
}
