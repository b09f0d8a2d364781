import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compactText, foldText, phoneDigits } from '../text.js';

test('text that looks the same folds to one spelling', () => {
  const spellings = {
    "d'souza roadways": ["D'Souza Roadways", 'D’Souza  Roadways ', 'D\u00b4SOUZA\u00a0ROADWAYS'],
    '6" pipes': ['6” Pipes', '6\u2033\tpipes'],
    'pv-12': ['PV\u201312', 'PV\u221212', 'ＰＶ－１２', 'pv-१२', 'pv-௧௨', 'pv-\u06f1\u06f2'],
    patil: ['\ufeffPatil', 'Pa\u00adtil', '\u202aPatil\u202c', 'Pat\u200bil \u200e', 'Patil\u001a'],
    café: ['CAFÉ', 'Cafe\u0301'],
    'ज\u093cमीर': ['\u095bमीर', 'ज\u200d\u093cमीर'],
    '': ['', ' \r\n', '\u200b\u3000'],
  };
  for (const [folded, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.equal(foldText(text), folded);
  }
});

test('text that looks different stays different', () => {
  assert.notEqual(foldText('Café'), foldText('Cafe'));
  assert.notEqual(foldText('R.K. Transport'), foldText('RK Transport'));
  assert.notEqual(compactText('पाटील'), compactText('पटेल'));
});

test('a number is compared without its spaces and punctuation', () => {
  for (const text of ['MH/31/FC/9090', 'mh 31 fc 9090', 'MH\u201331_FC.(९०९०)']) {
    assert.equal(compactText(text), 'mh31fc9090');
  }
  assert.equal(compactText('श्री साई।'), 'श्रीसाई');
  assert.equal(compactText(' -/₹… '), '');
});

test('a phone number gives its digits, however it is punctuated, prefixed or pasted', () => {
  const spellings = [
    '9876543210',
    '(+91) 98765 43210',
    '0091 98765-43210',
    '098765.43210',
    '+91 (0) 98765 43210',
    '\u202a+91\u00a098765\u201143210\u202c',
    'tel:+919876543210',
    '९८७६५ ४३२१०',
  ];
  for (const text of spellings) assert.equal(phoneDigits(text), '9876543210', text);
  assert.equal(phoneDigits('91234 56789'), '9123456789');
  assert.equal(phoneDigits('+44 20 7946 0000'), '442079460000');
  for (const text of ['', '+', 'INV-104', '14,800']) assert.equal(phoneDigits(text), null);
});
