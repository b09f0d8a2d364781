import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { DEMO_ACCOUNT } from '../src/seed/demo.js';
import { launchServer } from './support/command.js';
import { useOperator } from './support/operator.js';

const COMPANY = 'c0000000-0000-4000-8000-00000000000a';
const ADD_COMPANY = `insert into companies (id, name, address, phone, email)
  values ('${COMPANY}', 'श्री Roadways', 'Pune', '1', 'office@example.com');\r\n`;

const operator = useOperator();
const { succeeds, fails } = operator;

async function sqlFile(content) {
  const file = path.join(operator.folder, 'records.sql');
  await writeFile(file, content);
  return ['sql', file];
}

async function withServer(work) {
  const server = await launchServer({ ...operator.env, LOG_LEVEL: 'debug' });
  try {
    await work(server);
  } finally {
    assert.equal((await server.stop()).code, 0);
  }
  return server.output;
}

// One operator's story: each step builds on the database that the steps before it left.
describe('fleet-dashboard', () => {
  let generated;

  it('opens no database for --help or for a mistake in the arguments', async () => {
    assert.match(await succeeds('--help'), /grant-desktop.*DATABASE_URL/s);
    await fails('migrat', /unknown command 'migrat'.*migrate/);
    await fails('user add 9876543210', /--name/);
    await fails('user add 12345 --name Owner', /email address or a phone number/);
    await fails('serve --owner 9876543210', /--owner goes with a folder/);
    await fails('serve . --owner 12345', /email address or a phone number/);
    await fails('serve . --owner demo@example.com', /reserved/);
    await fails('company set acme', /Say what to change/);
    await fails(`member add 9876543210 ${COMPANY} --role admin`, /owner or staff/);
    await fails('sql missing.sql', /Cannot read missing.sql/);
    await fails(await sqlFile(Buffer.from("select 'café'", 'latin1')), /not UTF-8/);
    assert.equal(existsSync(operator.env.DATA_DIR), false);
  });

  it('migrates without loading the demo', async () => {
    assert.match(await succeeds('migrate'), /up to date/);
    assert.match(await succeeds('user list'), /no accounts/);
  });

  it('runs a SQL file whole or not at all, as Windows editors save it', async () => {
    await fails(
      await sqlFile(`\ufeff${ADD_COMPANY}${ADD_COMPANY}`),
      /Nothing .* saved. Line 3: duplicate key/,
    );
    await succeeds(await sqlFile(Buffer.from(`\ufeff${ADD_COMPANY}`, 'utf16le')));
    assert.equal(await succeeds('company list'), `${COMPANY}  श्री Roadways\n`);
  });

  it('issues accounts, memberships and the support contact', async () => {
    await succeeds(
      ['user', 'add', '+91 98765 43210', '--name', 'Owner', '--password-stdin'],
      'two words \r\n',
    );
    await fails('user add 09876543210 --name Again', /already exists/);
    await fails('user add short@example.com --name Short --password-stdin', /8 to 256 characters/, 'short\n');
    [, generated] = /Password: (\S+)/.exec(await succeeds('user add Clerk@Example.com --name Clerk'));
    await succeeds(`member add 9876543210 ${COMPANY.toUpperCase()} --role Owner`);
    await fails(`member add 9876543210 ${COMPANY.replace('c', 'd')} --role owner`, /no company "d0/);
    await fails(
      'member add 9876543210 acme --role owner',
      new RegExp(`Choose from: श्री Roadways \\(${COMPANY}`),
    );
    await fails('support set --email help --phone 1800123456', /"help" is not an email/);
    await succeeds('support set --email help@example.com --phone 1800-123-456');
    assert.match(
      await succeeds('user list'),
      /^9876543210 +Owner +श्री Roadways \(owner\)\nclerk@.* no company\n$/,
    );
  });

  it('keeps the demo account to the demo companies', async () => {
    await succeeds('demo');
    await succeeds('demo');
    assert.equal((await succeeds('company list')).trim().split('\n').length, 4);
    await fails(`member add DEMO@example.com ${COMPANY} --role staff`, /demo companies only/);
    await fails('user password demo@example.com', /reserved/);
  });

  it('serves what was set up, untouched by the demo, and logs no secret', async () => {
    const secrets = ['two words', generated, 'private-search'];
    const { stdout, stderr } = await withServer(async (server) => {
      const { token, refresh_token } = await server.signIn('9876543210', 'two words ');
      const { body } = await server.get(`/companies/${COMPANY}?q=private-search`, token);
      assert.deepEqual(body.support, {
        email: 'help@example.com',
        phone: '1800-123-456',
        phones: ['1800123456'],
      });
      await server.signIn('clerk@example.com', generated);
      await server.refresh(refresh_token);
      const broken = { method: 'POST', headers: { 'content-type': 'application/json' }, body: 'two words' };
      await server.request('/auth/login', broken);
      secrets.push(token, refresh_token);
    });
    assert.ok(stdout.includes(`${DEMO_ACCOUNT.identifier} / ${DEMO_ACCOUNT.password}`));
    assert.match(stderr, /\/auth\/login/);
    assert.deepEqual(
      secrets.filter((secret) => stderr.includes(secret)),
      [],
    );
  });

  it('adds companies, and refuses a name that two of them share', async () => {
    const first = (await succeeds(['company', 'add', 'D’Souza Carriers'])).trim();
    await succeeds(['member', 'add', 'clerk@example.com', "d'souza carriers", '--role', 'staff']);
    const second = (await succeeds(['company', 'add', "D'Souza Carriers"])).trim();
    const refusal = await fails(['company', 'set', "D'Souza Carriers", '--phone', '1'], /Several companies/);
    assert.ok(refusal.includes(first) && refusal.includes(second));
    await fails(['company', 'set', second, '--name', ' '], /must not be blank/);
    await succeeds(['company', 'set', second, '--name', 'Goa Carriers']);
    assert.match(await succeeds('company list'), new RegExp(`${second}  Goa Carriers`));
  });

  it('changes passwords and removes members and accounts', async () => {
    await succeeds('user password 9876543210 --password-stdin', 'a new password');
    await succeeds(['member', 'remove', '9876543210', ' श्री  ROADWAYS']);
    await fails(`member remove 9876543210 ${COMPANY}`, /not a member/);
    await succeeds('user remove demo@example.com');
    await fails('user remove demo@example.com', /no account/);
    const { stdout } = await withServer(async (server) => {
      const { token } = await server.signIn('9876543210', 'a new password');
      assert.deepEqual((await server.get('/companies', token)).body.items, []);
    });
    assert.doesNotMatch(stdout, /demo/i);
  });
});
