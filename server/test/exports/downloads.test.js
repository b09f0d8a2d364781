import assert from 'node:assert/strict';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { after, before, it } from 'node:test';
import ExcelJS from 'exceljs';
import { startServer } from '../support/server.js';
import { addTenant } from '../support/tenants.js';
import { until } from '../support/waiting.js';

// Wide rows make a file that the operating system's socket buffers cannot swallow whole.
const ROWS = 1000;
const PAYEE_LENGTH = 16_000;

let server, slow, other;
before(async () => {
  server = await startServer({ log: false });
  [slow, other] = [await addTenant(server), await addTenant(server)];
  await addVouchers(slow, ROWS, '-'.repeat(PAYEE_LENGTH));
});
after(() => server.close());

function addVouchers({ companyId }, count, payee = 'Patil Transport') {
  return server.sql(
    `insert into vouchers (company_id, voucher_no, date, payee, gross, tds, diesel_deduction, net, mode)
     select $1, 'V-' || n, '2027-01-05', $2, 100, 0, 0, 100, 'cash' from generate_series(1, $3::int) n`,
    [companyId, payee, count],
  );
}

async function tenantWithVouchers(count) {
  const tenant = await addTenant(server);
  await addVouchers(tenant, count);
  return tenant;
}

const exportPath = ({ companyId }, format = 'csv') => `/companies/${companyId}/vouchers?format=${format}`;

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

it('makes a small export at once while two large ones are being written', async (t) => {
  const large = [await tenantWithVouchers(2001), await tenantWithVouchers(2001)];
  const small = await tenantWithVouchers(20);

  // The large workbooks stay unfinished until this is called.
  let letFinish;
  const mayFinish = new Promise((resolve) => (letFinish = resolve));
  const { prototype: writer } = ExcelJS.stream.xlsx.WorkbookWriter;
  const { commit } = writer;
  const held = t.mock.method(writer, 'commit', function () {
    return mayFinish.then(() => commit.call(this));
  });
  t.after(() => letFinish());

  const largeReplies = large.map((tenant) => server.get(exportPath(tenant, 'xlsx'), tenant.token));
  await until(() => held.mock.callCount() === 2);
  assert.equal((await server.get(exportPath(small), small.token)).status, 200);
  assert.equal((await server.get(`${exportPath(large[0])}&q=V-2001`, large[0].token)).status, 200);

  letFinish();
  for (const reply of largeReplies) assert.equal((await reply).status, 200);
});

it('refuses more rows than a PDF holds, and says how many there are', async () => {
  const tenant = await tenantWithVouchers(2001);
  const { status, body } = await server.get(
    `${exportPath(tenant, 'print')}&payee=Patil Transport`,
    tenant.token,
  );
  assert.deepEqual([status, body.code], [400, 'export_too_large']);
  assert.match(body.message, /^2,001 rows match, and a PDF holds 2,000 at most/);
});

it('says that the disk is full, and exports again once it is not', async (t) => {
  // Only a large file goes to disk.
  const tenant = await tenantWithVouchers(4000);
  const anyFile = await open(import.meta.filename);
  await anyFile.close();
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  const full = t.mock.method(Object.getPrototypeOf(anyFile), 'writeFile', () => Promise.reject(noSpace));

  for (const format of ['csv', 'xlsx']) {
    const { status, body } = await server.get(exportPath(tenant, format), tenant.token);
    assert.deepEqual([status, body.code], [503, 'unavailable']);
    assert.match(body.message, /disk is full/);
  }

  full.mock.restore();
  assert.equal((await server.get(exportPath(tenant), tenant.token)).status, 200);
});
