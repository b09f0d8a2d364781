import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isIsoDate, todayIn } from '../dates.js';
import { longestRangeBefore, presetRanges, rangeProblem, steppedRange } from '../ranges.js';

for (const zone of ['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago']) {
  test(`presets on a device in ${zone}`, () => {
    process.env.TZ = zone;
    assert.deepEqual(presetRanges('2027-01-06', 4), {
      today: { from: '2027-01-06', to: '2027-01-06' },
      yesterday: { from: '2027-01-05', to: '2027-01-05' },
      thisMonth: { from: '2027-01-01', to: '2027-01-31' },
      lastMonth: { from: '2026-12-01', to: '2026-12-31' },
      thisQuarter: { from: '2027-01-01', to: '2027-03-31' },
      lastQuarter: { from: '2026-10-01', to: '2026-12-31' },
      thisYear: { from: '2026-04-01', to: '2027-03-31' },
      lastYear: { from: '2025-04-01', to: '2026-03-31' },
    });
    assert.deepEqual(presetRanges('2027-01-06', 1).thisYear, { from: '2027-01-01', to: '2027-12-31' });
    assert.deepEqual(presetRanges('2028-03-31', 4).lastMonth, { from: '2028-02-01', to: '2028-02-29' });
  });

  test(`a period steps by its own length on a device in ${zone}`, () => {
    process.env.TZ = zone;
    const neighbours = [
      ['2026-12-31', '2026-12-31', '2027-01-01', '2027-01-01'],
      ['2026-11-30', '2026-12-09', '2026-12-10', '2026-12-19'],
      ['2026-08-31', '2026-09-05', '2026-09-06', '2026-09-11'],
      ['2028-01-01', '2028-01-31', '2028-02-01', '2028-02-29'],
      ['2027-02-01', '2027-02-28', '2027-03-01', '2027-03-31'],
      ['2026-10-01', '2026-12-31', '2027-01-01', '2027-03-31'],
      ['2026-04-01', '2027-03-31', '2027-04-01', '2028-03-31'],
    ];
    for (const [from, to, nextFrom, nextTo] of neighbours) {
      assert.deepEqual(steppedRange({ from, to }, 1), { from: nextFrom, to: nextTo });
      assert.deepEqual(steppedRange({ from: nextFrom, to: nextTo }, -1), { from, to });
    }
  });
}

test('today is the business’s day, not the clock’s', () => {
  assert.equal(todayIn('Asia/Kolkata', new Date('2027-01-05T19:00:00Z')), '2027-01-06');
  assert.equal(todayIn('Asia/Kolkata', new Date('2027-01-05T18:29:59Z')), '2027-01-05');
});

test('three years is allowed and one day more is not', () => {
  assert.equal(rangeProblem('2024-04-01', '2027-03-31'), null);
  assert.equal(rangeProblem('2024-04-01', '2027-04-01'), 'range_too_long');
  assert.equal(rangeProblem('2024-02-29', '2027-02-28'), null);
  assert.equal(rangeProblem('2027-01-06', '2027-01-06'), null);
  assert.equal(rangeProblem('2027-01-07', '2027-01-06'), 'invalid_range');
});

test('only real calendar days are dates', () => {
  assert.ok(isIsoDate('2028-02-29'));
  for (const text of ['2027-02-30', '0000-01-01', '2027-13-01', '2027-1-6', '2027-01-06\n', '']) {
    assert.equal(isIsoDate(text), false, text);
  }
});

test('the longest range before a day ends the day before, and is allowed', () => {
  assert.deepEqual(longestRangeBefore('2026-12-01'), { from: '2023-12-01', to: '2026-11-30' });
  assert.deepEqual(longestRangeBefore('2028-03-01'), { from: '2025-03-01', to: '2028-02-29' });
  assert.deepEqual(longestRangeBefore('2026-12-15'), { from: '2024-01-01', to: '2026-12-14' });
  assert.equal(rangeProblem('2025-03-01', '2028-02-29'), null);
});
