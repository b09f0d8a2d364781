import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DEMO_COMPANIES } from '../src/seed/demo.js';
import { launch, launchServer } from './support/command.js';
import { plainRegister, samplePath, useOperator } from './support/operator.js';

const DECEMBER = 'from=2026-12-01&to=2026-12-31';
const REGISTER = samplePath('Trip register.csv');

const operator = useOperator();
const { succeeds, fails } = operator;

// Every command here runs beside the server, as it does in an office.
describe('importing by command', () => {
  let server, token;

  before(async () => {
    await succeeds('demo');
    server = await launchServer(operator.env);
    await succeeds('user add 9876543210 --name Owner --password-stdin', 'a long password');
    ({ token } = await server.signIn('9876543210', 'a long password'));
  });
  after(() => server.stop());

  async function newCompany(name, ...profile) {
    const id = (await succeeds(['company', 'add', name, ...profile])).trim();
    await succeeds(['member', 'add', '9876543210', name, '--role', 'owner']);
    return {
      importing: (...args) => ['import', '--company', name, ...args],
      get: async (route) => (await server.get(`/companies/${id}${route}`, token)).body,
      dashboard: async () => (await server.get(`/companies/${id}/dashboard?${DECEMBER}`, token)).body,
    };
  }

  it("keeps a company's profile as it is given and changed", async () => {
    const company = await newCompany('Profiled', '--address', 'Transport Nagar', '--pan', ' aaapz0000a');
    await succeeds(['company', 'set', 'profiled', '--phone', '020 5550 1000', '--gstin', '']);
    const { name, address, phone, pan, gstin } = await company.get('');
    assert.deepEqual(
      [name, address, phone, pan, gstin],
      ['Profiled', 'Transport Nagar', '020 5550 1000', 'AAAPZ0000A', null],
    );
  });

  it('prints the same summary for a dry run, which changes nothing', async () => {
    const company = await newCompany('Summarised');
    const rehearsal = await succeeds(company.importing(REGISTER, '--dry-run'));
    assert.equal((await company.dashboard()).has_records, false);
    assert.deepEqual((await company.get('/sources')).items, []);

    const summary = await succeeds(company.importing(REGISTER));
    assert.equal(rehearsal, `This is a dry run: nothing was changed.\n\n${summary}`);
    for (const fact of [
      /net_wt from H "Net Weight \(Kgs\)", in kilograms/,
      /Ignored +A "Sr."/,
      /3 Dec 2026 to 28 Dec 2026, read day first/,
      /net_wt 66.005 t\n +freight 37,382.43/,
      /row 12: a total/,
      /voucher .* stay unlinked: PV-212\n/,
      /Trips: 5 added, 0 changed, 0 removed, 0 unchanged/,
      /Records: 6 added, 0 changed, 0 removed, 0 unchanged\n$/,
    ]) {
      assert.match(summary, fact);
    }
    assert.equal((await company.dashboard()).trip_income, '37382.43');
  });

  it('imports none of several files when one cannot be read', async () => {
    const company = await newCompany('Refused');
    await fails(
      company.importing(REGISTER, samplePath('Broken trips.csv')),
      /Broken trips.csv.*A3: "31\/02\/2026".*D4: "#N\/A"/s,
    );
    await fails(company.importing(REGISTER, 'missing.xlsx'), /missing.xlsx/);
    await fails(
      company.importing(REGISTER, '--map', 'Fright=advance'),
      /No sheet or column fits --map "?Fright/,
    );
    await fails(
      company.importing(REGISTER, samplePath('Vouchers.csv'), '--name', 'Both'),
      /--name names one file/,
    );
    await fails(company.importing(REGISTER, '--replace', '--keep'), /cannot be used with/);
    assert.equal((await company.dashboard()).has_records, false);
  });

  it('never imports into a demo company', async () => {
    await fails(['import', REGISTER, '--company', DEMO_COMPANIES[0].id], /demo company/);
  });

  it('names the option that answers a question, remembers it, and takes a source out again', async () => {
    const company = await newCompany('Asked');
    const diesel = company.importing(samplePath('Diesel.csv'));
    await fails(diesel, /--set mode=credit/);
    await succeeds([...diesel, '--set', 'mode=credit']);
    assert.match(await succeeds(diesel), /Records: 0 added, 0 changed, 0 removed, 2 unchanged/);
    assert.equal((await company.dashboard()).fuel_spend, '7200.00');
    assert.match(await succeeds('source list Asked'), /^Diesel.csv +2 records +saved /);

    await fails('source remove Asked Petrol.csv', /Its sources are: Diesel.csv/);
    assert.match(await succeeds('source remove Asked Diesel.csv'), /2 removed/);
    assert.equal((await company.dashboard()).fuel_spend, '0.00');
  });

  it('takes a file that is typed in another case for the same source', async () => {
    const company = await newCompany('Typed');
    const [file, typed] = ['May.csv', 'may.CSV'].map((name) => path.join(operator.folder, name));
    await writeFile(file, plainRegister(2));
    // Where case matters to the file system, a link stands in for the second spelling.
    if (!existsSync(typed)) await symlink(file, typed);
    await succeeds(company.importing(typed));
    assert.match(await succeeds('source list Typed'), /^May\.csv +2 records/);
  });

  it('writes a template that imports with no options, and overwrites no file', async () => {
    const company = await newCompany('Templated');
    const file = path.join(operator.folder, 'Books.xlsx');
    await succeeds(['template', file]);
    await fails(['template', file], /Books.xlsx/);
    assert.match(await succeeds(company.importing(file)), /sheet "Trips": 0 rows of trips/);
  });

  it('leaves the books as before or as after when it is killed', async () => {
    const company = await newCompany('Killed');
    const file = path.join(operator.folder, 'Trips.csv');
    await writeFile(file, plainRegister(4000));

    // Each run lives half as long again as the last, until one finishes.
    for (let lifetime = 500, code = null; code !== 0; lifetime *= 1.5) {
      const command = launch(company.importing(file), operator.env);
      await Promise.race([command.ended, pause(lifetime, undefined, { ref: false })]);
      ({ code } = await command.stop('SIGKILL'));
      assert.notEqual(code, 1, command.output.stderr);
      const { trip_count, trip_income } = await company.dashboard();
      assert.match(
        `${trip_count} ${trip_income}`,
        code === 0 ? /^4000 400000.00$/ : /^(0 0.00|4000 400000.00)$/,
      );
    }
  });
});
