import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDate, formatDeduction, formatMoney, formatValue } from '../format.js';

test('money has Indian grouping, and paise only when there are some', () => {
  assert.equal(formatMoney('1123000.00'), '₹11,23,000');
  assert.equal(formatMoney('14800.5'), '₹14,800.50');
  assert.equal(formatMoney('-250.00'), '−₹250');
  assert.equal(formatMoney('-0.00'), '₹0');
  assert.equal(formatMoney('20000', { paise: true }), '₹20,000.00');
});

test('any amount reads as Node’s en-IN reads it, past the precision of a float', () => {
  const reference = new Intl.NumberFormat('en-IN', { style: 'currency', currency: 'INR' });
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 20n), fc.nat(99), fc.boolean(), (rupees, paise, negative) => {
      const decimal = `${negative && rupees ? '-' : ''}${rupees}.${String(paise).padStart(2, '0')}`;
      assert.equal(formatMoney(decimal, { paise: true }), reference.format(decimal).replace('-', '−'));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a deduction shows the sign of its effect', () => {
  assert.deepEqual(
    ['200.00', '-200.00', '0.00'].map((amount) => formatDeduction(amount)),
    ['−₹200', '₹200', '₹0'],
  );
});

test('rates and quantities keep every recorded decimal', () => {
  assert.equal(formatValue('rate', '485.1250'), '₹485.125');
  assert.equal(formatValue('rate', '485.5000'), '₹485.50');
  assert.equal(formatValue('weight', '1024.500'), '1,024.500 t');
  assert.equal(formatValue('litres', '3500.000'), '3,500 L');
  assert.equal(formatValue('rate', null), '');
});

test('a balance is Dr, Cr or nil', () => {
  const shown = ['6000.00', '-5000.50', '0.00'].map((amount) => formatValue('balance', amount));
  assert.deepEqual(shown, ['₹6,000 Dr', '₹5,000.50 Cr', '₹0']);
});

test('a date reads as day, month and year', () => {
  assert.equal(formatDate('2027-01-06'), '6 Jan 2027');
});
