import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { compactText, foldText } from '../../common/text.js';
import { useOffice } from './books/office.js';

const office = useOffice();

// The blocks that books hold. In them, every version of Unicode since PostgreSQL 15's has the same forms.
const BLOCKS = [
  [0x1, 0xdff],
  [0x1100, 0x11ff],
  [0x1680, 0x180f],
  [0x1c50, 0x1c7f],
  [0x1e00, 0x33ff],
  [0xabc0, 0xabff],
  [0xfb00, 0xfffd],
  [0x1d400, 0x1d433],
  [0xe0000, 0xe01ef],
];
const CHARACTERS = BLOCKS.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i)),
);

async function assertAgreement(texts) {
  const rows = await office.server.sql(
    `select text, fleet_fold(text) as folded, fleet_compact(text) as compact
     from json_array_elements_text($1::text::json) as texts (text)`,
    [JSON.stringify(texts)],
  );
  assert.equal(rows.length, texts.length);
  const differing = rows.filter(
    ({ folded, compact }, i) => folded !== foldText(texts[i]) || compact !== compactText(texts[i]),
  );
  assert.deepEqual(differing, []);
}

test('the database folds each character as JavaScript does', () =>
  assertAgreement(CHARACTERS.map((character) => `A${character}b`)));

test('the database folds mixed text as JavaScript does', () => {
  const troublesome = fc.constantFrom(...' \t\u00a0\u200d\u034f\u0301\u0323\u093c\u094dJjİΣजन.-/’1१');
  const unit = fc.oneof(
    troublesome,
    fc.nat(CHARACTERS.length - 1).map((i) => CHARACTERS[i]),
    fc.string({ minLength: 1, maxLength: 3 }),
  );
  return assertAgreement(fc.sample(fc.string({ unit }), { seed: 1, numRuns: 3000 }));
});
