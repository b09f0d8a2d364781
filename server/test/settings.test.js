import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readSettings } from '../src/settings.js';

it('defaults to an embedded database on loopback, and takes a blank setting as unset', () => {
  assert.deepEqual(readSettings({ DATABASE_URL: '', PORT: ' ' }), {
    databaseUrl: undefined,
    dataDir: '.data',
    namesDatabase: false,
    host: '127.0.0.1',
    port: 4000,
    timeZone: 'Asia/Kolkata',
    trustProxy: ['loopback'],
    logLevel: 'warn',
  });
});

it('takes values with stray spaces, capitals and line endings', () => {
  const { port, trustProxy } = readSettings({ PORT: '8080\r', TRUST_PROXY: 'Loopback , 10.0.0.0/8,::1' });
  assert.deepEqual([port, trustProxy], [8080, ['loopback', '10.0.0.0/8', '::1']]);
  assert.equal(readSettings({ TRUST_PROXY: 'FALSE' }).trustProxy, false);
});

it('names a setting that is wrong, without repeating a database password', () => {
  const wrong = [
    ['PORT', '70000'],
    ['PORT', '40oo'],
    ['BUSINESS_TIME_ZONE', 'India/Mumbai'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
    ['LOG_LEVEL', 'loud'],
    ['DATABASE_URL', 'mysql://fleet:secret@127.0.0.1/fleet'],
    ['DATABASE_URL', 'postgres://fleet:secret#1@127.0.0.1/fleet'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(() => readSettings({ [name]: value }), {
      message: new RegExp(`^${name} must (?!.*secret)`),
    });
  }
});
