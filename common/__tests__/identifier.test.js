import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normaliseIdentifier } from '../identifier.js';

test('every way of writing one Indian number is that number', () => {
  for (const text of [
    '+91 98765 43210',
    '(+91) 98765 43210',
    '0091 98765 43210',
    '+91 (0) 98765.43210',
    'tel:+91-98765\u201343210',
    '९८७६५ ४३२१०',
    '\uff0b91 98765\u200b43210\r\n',
    '919876543210',
    '09876543210',
    ' 98765-43210 ',
    '\u202a+91 98765\u00a043210\u202c',
  ]) {
    assert.equal(normaliseIdentifier(text), '9876543210', text);
  }
});

test('a ten-digit number that starts with 91 keeps it', () => {
  assert.equal(normaliseIdentifier('9198765432'), '9198765432');
});

test('an email matches in any letter case', () => {
  assert.equal(normaliseIdentifier(' Accounts@Example.COM\n'), 'accounts@example.com');
});

test('a foreign number is the same after + or 00', () => {
  for (const text of ['+971 50 123 4567', '00971 50 123 4567']) {
    assert.equal(normaliseIdentifier(text), '971501234567', text);
  }
});

test('an email matches however it is pasted', () => {
  for (const text of [
    "mailto:d'souza@example.com",
    "<D'Souza@example.com>",
    '\u200ed\u2019souza@example.com\u200b',
  ]) {
    assert.equal(normaliseIdentifier(text), "d'souza@example.com", text);
  }
});

test('anything else is not an identifier', () => {
  for (const text of [
    '',
    '987654321',
    '1234567890123456',
    '98765+43210',
    'a@b',
    'a b@c.in',
    'a@b..in',
    'a\0@b.in',
  ]) {
    assert.equal(normaliseIdentifier(text), null, text);
  }
});
