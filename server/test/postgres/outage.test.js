import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { runCommand } from '../support/command.js';
import { runSql } from '../support/database.js';
import { startPostgres } from '../support/postgres.js';
import { startServer } from '../support/server.js';
import { addTenant, PASSWORD } from '../support/tenants.js';
import { until } from '../support/waiting.js';

const APP_TIMEOUT_MS = 15_000;
const NEEDS_SIGSTOP = { skip: process.platform === 'win32' };

let postgres, server, tenant;
before(async () => {
  postgres = await startPostgres();
  server = await startServer({ databaseUrl: postgres.url });
  tenant = await addTenant(server, { trips: 500 });
});
after(async () => {
  await server.close();
  await postgres.stop();
});

const asTheApp = (path, options) =>
  server.request(path, { token: tenant.token, signal: AbortSignal.timeout(APP_TIMEOUT_MS), ...options });
const company = (path) => asTheApp(`/companies/${tenant.companyId}${path}`);

const CALLS = [
  () => company('/dashboard'),
  () => company('/reports/account'),
  () => company('/vouchers?format=csv'),
  () => asTheApp('/health'),
  () => asTheApp('/auth/login', { json: { identifier: tenant.identifier, password: PASSWORD } }),
  async () => {
    const reply = await asTheApp('/auth/refresh', { json: { refresh_token: tenant.refresh_token } });
    if (reply.status === 200) tenant.refresh_token = reply.body.refresh_token;
    return reply;
  },
];

for (const mode of ['fast', 'immediate']) {
  it(`answers 503 through a restart under load (${mode} shutdown), then recovers by itself`, async () => {
    ({ token: tenant.token } = await server.signIn(tenant.identifier, PASSWORD));
    const answers = new Set();
    const latest = [];
    let running = true;
    const load = CALLS.map(async (call, index) => {
      while (running) {
        const { status, body } = await call();
        latest[index] = status;
        answers.add(`${status} ${body.code ?? 'ok'}`);
      }
    });
    const allAnswer = (status) => until(() => CALLS.every((_, index) => latest[index] === status));
    try {
      await allAnswer(200);
      await postgres.restart({ mode, whileDown: () => allAnswer(503) });
      await allAnswer(200);
    } finally {
      running = false;
      await Promise.all(load);
    }
    assert.deepEqual(answers, new Set(['200 ok', '503 unavailable']));
  });
}

it(
  'answers 503 before the app gives up when connections go silent, then replaces them',
  NEEDS_SIGSTOP,
  async () => {
    ({ token: tenant.token } = await server.signIn(tenant.identifier, PASSWORD));
    const backends = await runSql(
      postgres.url,
      `select pid from pg_stat_activity where application_name = 'fleet-dashboard'`,
    );
    for (const { pid } of backends) process.kill(pid, 'SIGSTOP');
    try {
      const { status, body } = await company('/dashboard');
      assert.deepEqual([status, body.code], [503, 'unavailable']);
      const impatient = () =>
        asTheApp(`/companies/${tenant.companyId}`, { signal: AbortSignal.timeout(1000) });
      await until(async () => (await impatient().catch((timeout) => timeout)).status === 200);
    } finally {
      for (const { pid } of backends) process.kill(pid, 'SIGCONT');
    }
  },
);

it('names the cause, and not the password, when a command cannot connect', async () => {
  const DATABASE_URL = postgres.url.replace('postgres@', 'postgres:secret@');
  await postgres.restart({
    async whileDown() {
      const { code, stderr } = await runCommand(['serve'], { DATABASE_URL });
      assert.equal(code, 1);
      assert.match(stderr, /^error: Cannot open the database in DATABASE_URL: .*ECONNREFUSED.*\n$/);
      assert.doesNotMatch(stderr, /secret/);
    },
  });
});
