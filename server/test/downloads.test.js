import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, before, it } from 'node:test';
import { startServer } from './support/server.js';
import { addTenant } from './support/tenants.js';
import { until } from './support/waiting.js';

// Wide rows make a file that the operating system's socket buffers cannot swallow whole.
const ROWS = 1000;
const PAYEE_LENGTH = 16_000;

let server, slow, other;
before(async () => {
  server = await startServer();
  [slow, other] = [await addTenant(server), await addTenant(server)];
  await server.sql(
    `insert into vouchers (company_id, voucher_no, date, payee, gross, tds, diesel_deduction, net, mode)
     select $1, 'V-' || n, '2027-01-05', repeat('-', $2), 100, 0, 0, 100, 'cash' from generate_series(1, $3::int) n`,
    [slow.companyId, PAYEE_LENGTH, ROWS],
  );
});
after(() => server.close());

const exportPath = ({ companyId }) => `/companies/${companyId}/vouchers?format=csv`;

/** Gives the response with its body unread, as on a phone that has lost its signal. */
async function beginDownload(tenant) {
  const headers = { authorization: `Bearer ${tenant.token}`, 'accept-encoding': 'gzip, br' };
  const [response] = await once(get(server.url + exportPath(tenant), { headers, agent: false }), 'response');
  return response;
}

it('sends an export uncompressed, with its length and a file name', async () => {
  const response = await beginDownload(slow);
  const { length } = await buffer(response);
  assert.ok(length > ROWS * PAYEE_LENGTH);
  assert.equal(response.headers['content-length'], String(length));
  assert.equal(response.headers['content-encoding'], undefined);
  assert.equal(response.headers['content-type'], 'text/csv; charset=utf-8');
  assert.match(response.headers['content-disposition'], /^attachment; filename="[\w.-]+\.csv"$/);
});

it('serves everyone else while one user leaves downloads unread, and bounds those', async () => {
  const stalled = [];
  while (stalled.length < 8) stalled.push(await beginDownload(slow));
  assert.deepEqual(new Set(stalled.map(({ statusCode }) => statusCode)), new Set([200]));

  assert.equal((await server.get(exportPath(slow), slow.token)).body.code, 'too_many_attempts');
  assert.equal((await server.get(`/companies/${slow.companyId}/dashboard`, slow.token)).status, 200);
  assert.equal((await server.get(exportPath(other), other.token)).status, 200);

  const [patient, ...abandoned] = stalled;
  assert.equal(String((await buffer(patient)).length), patient.headers['content-length']);
  for (const response of abandoned) response.destroy();
  await until(async () => (await server.get(exportPath(slow), slow.token)).status === 200);
});

it('lets a client tell that a download was cut short', async () => {
  const response = await beginDownload(slow);
  server.app.server.closeAllConnections();
  await assert.rejects(buffer(response), { code: 'ECONNRESET' });
  assert.equal(response.complete, false);
});
