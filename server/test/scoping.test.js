import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { after, before, it } from 'node:test';
import { listOperations, urlOf, validValues } from './support/operations.js';
import { startServer } from './support/server.js';
import { addTenant, PASSWORD } from './support/tenants.js';

// A route that is not named here has to refuse strangers.
const PUBLIC = ['GET /health', 'GET /openapi.json', 'POST /auth/login', 'POST /auth/refresh'];
const ANY_USER = ['GET /companies', 'POST /auth/logout', 'POST /auth/password'];

const nameOf = ({ method, path }) => `${method} ${path}`;
const registered = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (!['HEAD', 'OPTIONS'].includes(method)) registered.add(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`);
  }),
);

let server, operations, member, outsider;
before(async () => {
  server = await startServer();
  operations = await listOperations(server);
  member = await addTenant(server, { trips: 150 });
  outsider = await addTenant(server, { trips: 150, profile: 1 });
});
after(() => server.close());

/** Every way of asking for the company's data, exports included. */
async function companyUrls({ companyId }) {
  const urls = [];
  for (const operation of operations.filter((o) => ![...PUBLIC, ...ANY_USER].includes(nameOf(o)))) {
    const exportable = operation.responses[200].content['text/csv'];
    for (const values of await validValues(server, operation, companyId)) {
      urls.push(urlOf(operation, values));
      if (exportable) urls.push(urlOf(operation, { ...values, format: 'csv' }));
    }
  }
  return urls;
}

async function assertAllAnswer(urls, token, expectedStatus, code) {
  for (const url of urls) {
    const { status, headers, body } = await server.get(url, token);
    assert.deepEqual([status, body.code, headers['cache-control']], [expectedStatus, code, 'no-store'], url);
    if (code) assert.deepEqual(Object.keys(body), ['code', 'message']);
    assert.equal((await server.request(url, { method: 'HEAD', token })).status, expectedStatus, url);
  }
}

it('describes every registered route in /openapi.json, with a summary and who may call it', () => {
  assert.deepEqual(new Set(operations.map(nameOf)), registered);
  assert.deepEqual(operations.filter((o) => !o.summary).map(nameOf), []);
  assert.deepEqual(operations.filter((o) => o.security?.length === 0).map(nameOf), PUBLIC);
});

it('has no route that could write business data', () => {
  assert.deepEqual(
    [...registered].filter((name) => !/^(GET |POST \/auth\/)/.test(name)),
    [],
  );
});

it('serves every company route to a member', async () => {
  await assertAllAnswer(await companyUrls(member), member.token, 200);
});

it('serves nothing without a valid token', async () => {
  const urls = ['/companies', ...(await companyUrls(member))];
  for (const token of [undefined, 'made-up']) {
    await assertAllAnswer(urls, token, 401, 'session_expired');
    assert.equal((await server.logout(token)).status, 401);
  }
});

it('serves nothing to a member of another company', async () => {
  await assertAllAnswer(await companyUrls(member), outsider.token, 403, 'not_a_member');
  const { body } = await server.get('/companies', outsider.token);
  assert.deepEqual(
    body.items.map(({ id }) => id),
    [outsider.companyId],
  );
});

it('refuses an unknown company as it does a foreign one, and calls an unknown record missing', async () => {
  await assertAllAnswer([`/companies/${randomUUID()}/dashboard`], member.token, 403, 'not_a_member');
  const records = ['trips', 'bills', 'invoices', 'vouchers'].map((table) => `/${table}/${randomUUID()}`);
  await assertAllAnswer(records, member.token, 404, 'not_found');
});

it('takes an id in capitals', async () => {
  await assertAllAnswer([`/companies/${member.companyId.toUpperCase()}`], member.token, 200);
});

it('lists companies by name, and gives a profile with the support contact', async () => {
  const rows = await server.sql(`insert into companies (name, address, phone, email, fy_start_month)
    values ('Zenith', 'Pune', '1', 'z@example.com', 4), ('apex', 'Nashik', '2', 'a@example.com', 1) returning id`);
  const [zenith, apex] = rows.map(({ id }) => id);
  await server.addUser({
    identifier: '9000000001',
    password: PASSWORD,
    companies: [zenith, apex],
    role: 'staff',
  });
  const { token } = await server.signIn('9000000001', PASSWORD);
  assert.deepEqual((await server.get('/companies', token)).body, {
    items: [
      { id: apex, name: 'apex', role: 'staff', fy_start_month: 1 },
      { id: zenith, name: 'Zenith', role: 'staff', fy_start_month: 4 },
    ],
    time_zone: 'Asia/Kolkata',
    support: null,
  });

  const profile = {
    id: apex,
    name: 'apex',
    gstin: null,
    pan: null,
    address: 'Nashik',
    phone: '2',
    email: 'a@example.com',
    fy_start_month: 1,
  };
  assert.deepEqual((await server.get(`/companies/${apex}`, token)).body, { ...profile, support: null });
  const support = { email: 'help@example.com', phone: '1800 000 000' };
  await server.setSupport(support);
  assert.deepEqual((await server.get(`/companies/${apex}`, token)).body, {
    ...profile,
    support: { ...support, phones: ['1800000000'] },
  });
});

it('gives the support contact to a user who has no company', async () => {
  await server.setSupport({ email: 'desk@example.com', phone: '1800 000 000' });
  await server.addUser({ identifier: '9000000002', password: PASSWORD });
  const { body } = await server.get('/companies', (await server.signIn('9000000002', PASSWORD)).token);
  assert.deepEqual([body.items, body.support.email], [[], 'desk@example.com']);
});

it('refuses the very next request after a membership is removed', async () => {
  await server.removeMember(member.identifier, member.companyId);
  await assertAllAnswer(await companyUrls(member), member.token, 403, 'not_a_member');
});
