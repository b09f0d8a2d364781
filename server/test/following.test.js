import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { findChanges } from '../src/import/follow/changes.js';
import { DEMO_ACCOUNT } from '../src/seed/demo.js';
import { launchServer } from './support/command.js';
import { plainRegister, readSample, useOperator } from './support/operator.js';
import { until } from './support/waiting.js';

const operator = useOperator();
const { succeeds, fails } = operator;

// One office's story: each step builds on the folder and the books that the steps before it left.
describe('following a folder', () => {
  let folder, register, server, token, company;

  const inFolder = (name) => path.join(folder, name);
  const save = (name, text) => writeFile(inFolder(name), text);
  const get = async (route) => (await server.get(`/companies/${company.id}${route}`, token)).body;
  const dashboard = () => get('/dashboard?from=2026-12-01&to=2026-12-31');
  const tripIds = async () => (await get('/trips?from=2026-12-01&to=2026-12-31')).items.map(({ id }) => id);
  const source = async (name) => (await get('/sources')).items.find((item) => item.name === name);
  const untilFigure = (name, value) => until(async () => (await dashboard())[name] === value);
  const untilProblem = (name) => until(async () => (await source(name))?.problem);
  const untilMended = (name) => until(async () => (await source(name))?.problem === null);
  const start = async () =>
    (server = await launchServer(operator.env, ['serve', folder, '--owner', '98765 43210']));

  before(async () => {
    folder = path.join(operator.folder, 'Sahyadri Roadlines');
    register = await readSample('Trip register.csv');
  });
  after(() => server.stop());

  it('refuses a folder that is not there, and creates no database for it', async () => {
    await fails(['serve', folder], /There is no folder .*Sahyadri Roadlines/);
    assert.equal(existsSync(path.join(operator.env.DATA_DIR, 'pglite')), false);
  });

  it('imports the files that it can, issues the owner, and loads no demo', async () => {
    await mkdir(inFolder('Old'), { recursive: true });
    await save('Old/Trips.csv', plainRegister(3));
    await save('~$Trips.xlsx', 'locked');
    await save('Notes.txt', 'notes');
    for (const name of ['Trip register.csv', 'Vouchers.csv', 'Diesel.csv'])
      await save(name, await readSample(name));
    const names = await readdir(folder);

    const { output } = await start();
    assert.match(output.stdout, /"support set"/);
    assert.doesNotMatch(output.stdout, /demo/i);
    ({ token } = await server.signIn('9876543210', /Password: (\S+)/.exec(output.stdout)[1]));
    [company] = (await server.get('/companies', token)).body.items;
    assert.deepEqual([company.name, company.role], ['Sahyadri Roadlines', 'owner']);

    const { trip_income, voucher_total, fuel_spend } = await dashboard();
    assert.deepEqual([trip_income, voucher_total, fuel_spend], ['37382.43', '17800.00', '0.00']);
    const { items } = await get('/sources');
    assert.deepEqual(
      items.map(({ name, records }) => `${name} ${records}`),
      ['Diesel.csv 0', 'Trip register.csv 5', 'Vouchers.csv 2'],
    );
    assert.match(items[0].problem, /start the server again on a terminal.*--set mode=credit/);
    assert.deepEqual(await readdir(folder), names);
  });

  it('takes an answer from import, and uses it for later saves', async () => {
    await succeeds(['import', inFolder('Diesel.csv'), '--company', company.id, '--set', 'mode=credit']);
    await save(
      'Diesel.csv',
      `${await readSample('Diesel.csv')}21/12/2026,MH 12 AB 1234,Highway Fuels,10,900\n`,
    );
    await untilFigure('fuel_spend', '8100.00');
    assert.equal((await source('Diesel.csv')).problem, null);
  });

  it('keeps the figures of a broken file, holds up no other, and follows its mending', async () => {
    await save('Trip register.csv', register.replace('"₹1,500"', '#REF!'));
    await save('Vouchers.csv', (await readSample('Vouchers.csv')).replace('Cancelled', ''));
    assert.match(await untilProblem('Trip register.csv'), /J10: "#REF!"/);
    await untilFigure('voucher_total', '21800.00');
    assert.equal((await dashboard()).trip_income, '37382.43');

    // As Excel saves: to a file of another name, which then takes the workbook's place.
    await save('A1B2C3D4.tmp', register.replace('₹1,500', '₹2,500'));
    await rename(inFolder('A1B2C3D4.tmp'), inFolder('Trip register.csv'));
    await untilFigure('trip_income', '38382.43');
    assert.equal((await source('Trip register.csv')).problem, null);
  });

  it('keeps the ids and the answers of a renamed file', async () => {
    const ids = await tripIds();
    await rename(inFolder('Trip register.csv'), inFolder('Trips December.csv'));
    await rename(inFolder('Diesel.csv'), inFolder('Diesel December.csv'));
    await untilMended('Trips December.csv');
    await untilMended('Diesel December.csv');
    assert.equal((await get('/sources')).items.length, 3);
    assert.deepEqual(await tripIds(), ids);
    assert.equal((await dashboard()).fuel_spend, '8100.00');
  });

  it('asks before a large loss, and takes the records of a file that leaves', async () => {
    await save('More trips.csv', plainRegister(40));
    await untilFigure('trip_count', 45);
    await save('More trips.csv', plainRegister(10));
    assert.match(await untilProblem('More trips.csv'), /--replace/);
    assert.equal((await dashboard()).trip_count, 45);

    await rm(inFolder('More trips.csv'));
    await untilFigure('trip_count', 5);
    assert.equal(await source('More trips.csv'), undefined);
  });

  it('changes nothing while the folder is gone, also across a restart', async () => {
    await rename(folder, `${folder} away`);
    assert.equal(await untilProblem('Vouchers.csv'), 'The folder Sahyadri Roadlines is missing.');
    // Windows ends a process outright, with no exit code.
    assert.equal((await server.stop()).code, process.platform === 'win32' ? null : 0);
    await start();
    assert.equal((await dashboard()).trip_count, 5);

    await rename(`${folder} away`, folder);
    await untilMended('Vouchers.csv');
    assert.equal((await dashboard()).trip_count, 5);
  });

  it('stays with its renamed company, and catches up with what happened while it was stopped', async () => {
    await succeeds(['company', 'set', company.id, '--name', 'Sahyadri Logistics']);
    await server.stop();
    await rm(inFolder('Vouchers.csv'));
    await save('Trips December.csv', register);

    const { output } = await start();
    assert.doesNotMatch(output.stdout, /Password|Diesel/);
    const { trip_income, voucher_total } = await dashboard();
    assert.deepEqual([trip_income, voucher_total], ['37382.43', '0.00']);
    assert.equal(await succeeds('company list'), `${company.id}  Sahyadri Logistics\n`);
  });

  it("never feeds a demo company, even one of the folder's name", async () => {
    await succeeds('demo');
    const demo = await server.signIn(DEMO_ACCOUNT.identifier, DEMO_ACCOUNT.password);
    const [namesake] = (await server.get('/companies', demo.token)).body.items;
    await server.stop();
    folder = path.join(operator.folder, 'another', namesake.name);
    await mkdir(folder, { recursive: true });
    await save('Trips.csv', plainRegister(2));

    await start();
    company = (await server.get('/companies', token)).body.items.find(({ name }) => name === namesake.name);
    assert.notEqual(company.id, namesake.id);
    assert.equal((await dashboard()).trip_income, '200.00');
    assert.equal((await server.get(`/companies/${company.id}`, demo.token)).status, 403);
  });
});

describe('findChanges', () => {
  const known = [{ name: 'Trips.xlsx', fingerprint: '10 1/1', problem: null }];
  const holding = (fingerprint) => new Map([['Trips.xlsx', fingerprint]]);

  it('waits for a file that is still growing', () => {
    assert.deepEqual(findChanges({ known, earlier: holding('4 2/2'), listing: holding('8 3/3') }), []);
    assert.equal(findChanges({ known, earlier: holding('8 3/3'), listing: holding('8 3/3') }).length, 1);
  });

  it('does not take a file for gone that is away for one look', () => {
    assert.deepEqual(findChanges({ known, earlier: holding('10 1/1'), listing: new Map() }), []);
    assert.deepEqual(findChanges({ known, earlier: new Map(), listing: new Map() }), [
      { name: 'Trips.xlsx' },
    ]);
  });
});
