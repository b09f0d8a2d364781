import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import fc from 'fast-check';
import { CHECKS } from '../../common/books/checks.js';
import { REPORTS } from '../../common/reports/reports.js';
import { listOperations, urlOf, validValues } from './support/operations.js';
import { startServer } from './support/server.js';
import { addTenant } from './support/tenants.js';

// No parameter of any kind takes these.
const NEVER_VALID = ['\0', 'a\0b', 'x'.repeat(5000)];
const BAD_NUMBERS = ['0', '-1', '1.5', '1e400', '0x10', '99999999999999999999', 'NaN', 'Infinity', 'ten', ''];
const BAD_DATES = ['0000-01-01', '2027-02-30', '2027-13-01', '20270106', '6/1/2027', 'infinity', 'today'];
const BAD_IDS = [
  '1',
  'null',
  'de300000-0000-4000-8000-00000000000g',
  'urn:uuid:de300000-0000-4000-8000-000000000001',
];
// Free text may take these or not, but must not fail on them.
const AWKWARD = ['', ' ', "'", '\\', '%', '%zz', '$1', '{}', '[]', '__proto__', 'constructor', '\r\n', '😀'];
const RANGE = { from: '2026-04-01', to: '2027-03-31' };
const undated = (declarations) =>
  Object.keys(declarations)
    .filter((name) => declarations[name].allDates)
    .join('|');
const IGNORES_RANGE = new RegExp(`reports/(${undated(REPORTS)})|checks/(${undated(CHECKS)})`);
const SEED = 20270106;

let server, operations, tenant;
before(async () => {
  server = await startServer();
  operations = await listOperations(server);
  tenant = await addTenant(server, { trips: 100 });
});
after(() => server.close());

function knownBadValues({ name, schema }) {
  if (name in RANGE) return BAD_DATES;
  if (schema.type === 'integer') return BAD_NUMBERS;
  if (schema.enum) return ['nonsense', 'constructor'];
  return schema.pattern?.includes('{12}') ? BAD_IDS : [];
}

/** Calls `check(parameter, urlWith)` for each parameter of each route, the others being valid. */
async function forEachParameter(check) {
  for (const operation of operations) {
    const range = operation.parameters.some(({ name }) => name === 'from') ? RANGE : {};
    for (const values of await validValues(server, operation, tenant.companyId)) {
      for (const parameter of operation.parameters) {
        await check(parameter, (value) => urlOf(operation, { ...values, ...range, [parameter.name]: value }));
      }
    }
  }
}

function assertRefused({ status, body }, label) {
  assert.ok(status >= 400 && status < 500, `${label.slice(0, 200)} answered ${status}`);
  assert.deepEqual(Object.keys(body), ['code', 'message'], label);
}

it('refuses known bad values of every parameter, naming it', async () => {
  await forEachParameter(async (parameter, urlWith) => {
    const ignored = parameter.name in RANGE && IGNORES_RANGE.test(urlWith(''));
    const urls = [...NEVER_VALID, ...(ignored ? [] : knownBadValues(parameter))].map(urlWith);
    if (parameter.in === 'query') urls.push(`${urlWith('1')}&${parameter.name}=2`);
    for (const url of urls) {
      const reply = await server.get(url, tenant.token);
      assertRefused(reply, url);
      assert.equal(reply.body.code, 'invalid_request', url.slice(0, 200));
      assert.match(reply.body.message, new RegExp(`\\b${parameter.name}\\b`), url.slice(0, 200));
    }
  });
});

it('never fails on generated values of any parameter', async () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.double().map(String),
    fc.uuid(),
    fc.base64String(),
  );
  let seed = SEED;
  await forEachParameter(async ({ schema }, urlWith) => {
    const isFreeText = schema.type === 'string' && !schema.enum;
    for (const value of [
      ...(isFreeText ? AWKWARD : []),
      ...fc.sample(anyText, { numRuns: 4, seed: seed++ }),
    ]) {
      const { status } = await server.get(urlWith(value), tenant.token);
      assert.ok(status < 500, `${urlWith(value)} answered ${status}`);
    }
  });
});

it('takes the largest page there is', async () => {
  await forEachParameter(async ({ name, schema }, urlWith) => {
    if (name !== 'page') return;
    const url = `${urlWith(schema.maximum)}&page_size=2000`;
    const { status, body } = await server.get(url, tenant.token);
    // Totals take their list's parameters, and have no pages.
    assert.deepEqual([status, body.next_page], [200, url.includes('/totals?') ? undefined : null], url);
  });
});

it('refuses generated values in every field of every body', async () => {
  const generated = fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), {
    numRuns: 25,
    seed: SEED,
  });
  for (const { path, requestBody } of operations.filter((operation) => operation.requestBody)) {
    const fields = Object.keys(requestBody.content['application/json'].schema.properties);
    const filled = Object.fromEntries(fields.map((field) => [field, 'nobody@example.com']));
    for (const value of [...NEVER_VALID, 'a\0@example.com', '\ud800@example.com', undefined, ...generated]) {
      for (const json of [value ?? null, ...fields.map((field) => ({ ...filled, [field]: value }))]) {
        assertRefused(
          await server.request(path, { json, token: tenant.token }),
          `${path} ${JSON.stringify(json)}`,
        );
      }
    }
  }
});

it('refuses bodies that are oversized or not JSON', async () => {
  const bodies = [
    ['application/json', JSON.stringify({ password: 'x'.repeat(20_000) }), /too large/],
    ['application/json', '{"identifier":', /JSON/],
    ['application/json', '', /empty/],
    ['application/json', '{"__proto__":{"a":1}}', /JSON/],
    ['text/plain', 'hello', /JSON/],
    ['application/x-www-form-urlencoded', 'a=1', /Media Type/],
  ];
  for (const { path } of operations.filter((operation) => operation.requestBody)) {
    for (const [type, body, cause] of bodies) {
      const reply = await server.request(path, {
        method: 'POST',
        body,
        token: tenant.token,
        headers: { 'content-type': type },
      });
      assertRefused(reply, `${path} ${body}`);
      assert.match(reply.body.message, cause);
    }
  }
});

it('answers unknown and malformed addresses in the usual shape', async () => {
  for (const path of ['/nowhere', '/trips/%zz', '/trips/', `/companies/${tenant.companyId}/reports`]) {
    assertRefused(await server.get(path, tenant.token), path);
  }
  assertRefused(await server.request('/companies', { method: 'DELETE', token: tenant.token }), 'DELETE');
});
