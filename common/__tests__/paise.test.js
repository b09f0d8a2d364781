import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromPaise, toPaise } from '../paise.js';

test('amounts become paise and come back, also below a rupee and beyond a float’s digits', () => {
  const cases = [
    ['0.00', 0n],
    ['0.05', 5n],
    ['-0.42', -42n],
    ['14800.50', 1480050n],
    ['900719925474099.31', 90071992547409931n],
  ];
  for (const [amount, paise] of cases) {
    assert.equal(toPaise(amount), paise);
    assert.equal(fromPaise(paise), amount);
  }
  assert.deepEqual([toPaise(7), toPaise('-12.5')], [700n, -1250n]);
});
