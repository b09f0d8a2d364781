import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPhoneNumbers } from '../src/phoneNumbers.js';

const ONE = ['9822033333'];
const BOTH = ['9822033333', '9822044444'];

const CONTACTS = [
  ['Desk 98220 33333 (2nd floor)', ONE],
  ['98220 33333, 2nd floor', ONE],
  ['Pune 411019, Mob 98220 33333', ONE],
  ['Pune 411019 98220 33333', ONE],
  ['Shop 12 98220-33333', ONE],
  ['Mob9822033333', ONE],
  ['मो. ९८२२० ३३३३३', ONE],
  ['98220–33333 or 9822033333', ONE],
  ['98220 33333 / 98220 44444', BOTH],
  ['98220 33333, 98220 44444', BOTH],
  ['98220 33333 98220 44444', BOTH],
  ['9822033333\n9822044444', BOTH],
  ['(+91) 98765-43210', ['+919876543210']],
  ['0091 98765 43210', ['+919876543210']],
  ['919876543210', ['+919876543210']],
  ['+971 50 123 4567', ['+971501234567']],
  ['(020) 2555 0101 ext 12', ['02025550101']],
  ['20 2555 0101', ['+912025550101']],
  ['1800 209 1234', ['18002091234']],
  ['Pune 411019', []],
  ['A/c 50100123456789', []],
  ['*21*#', []],
  [null, []],
];

for (const [contact, numbers] of CONTACTS) {
  test(`the numbers to dial in ${JSON.stringify(contact)}`, () => {
    assert.deepEqual(findPhoneNumbers(contact), numbers);
  });
}
