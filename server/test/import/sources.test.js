import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import {
  bindFolder,
  findFolderCompany,
  listFolderFiles,
  setFileProblem,
  setFolderProblem,
} from '../../src/import/store/folders.js';
import { readRevision, rememberedAnswers } from '../../src/import/store/sources.js';
import { counted, useImporter } from './support/importer.js';
import { challans, csv } from './support/sources.js';

const newCompany = useImporter();

const revisionOf = (company) => company.db.read((trx) => readRevision(trx, company.id));
const answersFor = (company, name) => company.db.read((trx) => rememberedAnswers(trx, company.id, name));

describe('an import', () => {
  test('that is a dry run reports the same and changes nothing', async () => {
    const company = await newCompany();
    await company.put(csv('a.csv', 'trips', challans(1, 2)));
    const state = async () => [
      await company.everything(),
      await company.get('/sources'),
      await revisionOf(company),
    ];
    const before = await state();

    const next = csv('a.csv', 'trips', challans(2, 3, { freight: 1, voucher_no: 'V' }));
    const dry = await company.put(next, { dryRun: true });
    assert.deepEqual(dry.counts, { trips: counted({ added: 1, changed: 1, removed: 1 }) });
    assert.deepEqual(await state(), before);
    assert.deepEqual(await company.put(next), dry);
  });

  test('that fails while writing leaves nothing', async () => {
    const company = await newCompany();
    function onProgress({ step, done, total }) {
      if (step === 'writing' && done === total) throw new Error('Stopped');
    }
    await assert.rejects(company.put(csv('a.csv', 'trips', challans(1, 2)), { onProgress }), /Stopped/);
    assert.deepEqual(Object.values(await company.everything()).flat(), []);
    assert.deepEqual([await company.sources('name'), await revisionOf(company)], [[], 0]);
  });

  test('doubles nothing when others run at the same time', async () => {
    const company = await newCompany();
    const copies = ['a.csv', 'a.csv', 'b.csv'].map((name) =>
      csv(name, 'trips', challans(1, 20, { voucher_no: 'V' })),
    );
    const files = [...copies, csv('c.csv', 'vouchers', [{ voucher_no: 'V' }])];
    await Promise.all(files.map((file) => company.put(file)));

    assert.equal(await revisionOf(company), 4);
    const [voucherId] = await company.values('vouchers', 'id');
    assert.deepEqual(await company.values('trips', 'voucher_id'), Array(20).fill(voucherId));
  });

  test('holds up neither requests nor other imports while it asks, and asks once', async () => {
    const company = await newCompany();
    await company.put(csv('old.csv', 'trips', challans(1, 3)));
    let questions = 0;
    async function ask() {
      questions += 1;
      await company.put(csv('fuel.csv', 'fuel', [{}]));
      assert.deepEqual(await company.sources('name'), ['fuel.csv', 'old.csv']);
      return 'replace';
    }
    await company.put(csv('new.csv', 'trips', challans(1, 2)), { ask });
    assert.equal(questions, 1);
    assert.deepEqual(await company.sources('records'), [1, 2, 2]);
    assert.equal((await company.records('fuel_entries')).length, 1);
  });

  test('refuses two files of one name, and the removal of an unknown one', async () => {
    const company = await newCompany();
    const file = csv('a.csv', 'fuel', [{}]);
    await assert.rejects(company.put([file, file]), { source: 'a.csv', message: /Two of the files.*--name/ });
    await company.put(file);
    await assert.rejects(company.remove('b.csv'), { source: 'b.csv', message: /"b\.csv".*are: a\.csv/ });
  });

  test('of many records leaves statistics for the planner', async () => {
    const company = await newCompany();
    await company.put(csv('a.csv', 'receipts', Array(150).fill({})));
    const rows = await company.sql("select reltuples from pg_class where oid = 'receipts'::regclass");
    assert.deepEqual(rows, [{ reltuples: 150 }]);
  });
});

test("a source's answers are its own, and layouts are the company's", async () => {
  const [company, other] = [await newCompany(), await newCompany()];
  const answered = (name, source, layouts) => ({ ...csv(name, 'fuel', []), answers: { source, layouts } });
  await company.put(
    answered('a.csv', { set: ['mode=credit'] }, { x: { dates: 'dmy' }, y: { dates: 'dmy' } }),
  );
  await company.put(answered('b.csv', null, { y: { weights: 'kg' } }));

  const layouts = { x: { dates: 'dmy' }, y: { weights: 'kg' } };
  assert.deepEqual(await answersFor(company, 'a.csv'), { source: { set: ['mode=credit'] }, layouts });
  assert.deepEqual(await answersFor(company, 'c.csv'), { source: null, layouts });
  assert.deepEqual(await answersFor(other, 'a.csv'), { source: null, layouts: {} });

  await company.remove('a.csv');
  assert.deepEqual(await answersFor(company, 'a.csv'), { source: null, layouts });
});

test('the list of sources says when each was saved and imported', async () => {
  const company = await newCompany();
  assert.deepEqual(await company.get('/sources'), { items: [] });

  const [{ now }] = await company.sql('select now()');
  await company.put({
    ...csv('Trips.csv', 'trips', challans(1, 2)),
    savedAt: new Date('2026-12-31T18:45:00Z'),
  });
  const [{ imported_at, ...item }] = (await company.get('/sources')).items;
  assert.deepEqual(item, {
    name: 'Trips.csv',
    saved_at: '2026-12-31T18:45:00.000Z',
    records: 2,
    problem: null,
  });
  assert.ok(imported_at >= now.toISOString());
});

describe('a followed folder', () => {
  async function follow() {
    const company = await newCompany();
    const folder = path.resolve(company.id, 'Books');
    const inFolder = (work, ...values) => company.db.write((trx) => work(trx, folder, ...values));
    await inFolder(bindFolder, company.id);
    const answers = { source: { set: ['mode=credit'] }, layouts: {} };
    const file = { ...csv('a.csv', 'fuel', [{}]), answers, seen: { folder, fingerprint: 'first' } };
    return { company, inFolder, file };
  }

  test('keeps what was seen there while it is bound to the same company', async () => {
    const { company, inFolder, file } = await follow();
    await company.put(file);
    await inFolder(bindFolder, company.id);
    assert.equal(await inFolder(findFolderCompany), company.id);
    const seen = { name: 'a.csv', fingerprint: 'first', problem: null };
    assert.deepEqual(await inFolder(listFolderFiles), [seen]);

    await company.remove('a.csv');
    assert.deepEqual(await inFolder(listFolderFiles), [seen]);
    await inFolder(bindFolder, (await newCompany()).id);
    assert.deepEqual(await inFolder(listFolderFiles), []);
  });

  test("shows a file's problem until it is imported or removed", async () => {
    const { company, inFolder, file } = await follow();
    await company.put(file);
    await inFolder(setFileProblem, 'a.csv', 'Cell A3');
    await inFolder(setFileProblem, 'b.csv', 'No mode');
    const [known, unread] = (await company.get('/sources')).items;
    assert.deepEqual([known.records, known.problem], [1, 'Cell A3']);
    assert.deepEqual(unread, {
      name: 'b.csv',
      saved_at: null,
      imported_at: null,
      records: 0,
      problem: 'No mode',
    });

    await company.put({ ...file, seen: undefined });
    await company.remove('b.csv');
    assert.deepEqual(await company.sources('name', 'problem'), [['a.csv', null]]);
  });

  test('shows its own problem on its files, or under its name, until another takes its place', async () => {
    const { company, inFolder, file } = await follow();
    await inFolder(setFolderProblem, 'Missing');
    assert.deepEqual(await company.sources('name', 'problem'), [['Books', 'Missing']]);
    await company.put([file, csv('elsewhere.csv', 'fuel', [])]);
    assert.deepEqual(await company.sources('problem'), ['Missing', null]);

    await company.db.write((trx) => bindFolder(trx, path.resolve(company.id, 'Moved'), company.id));
    assert.deepEqual(await company.sources('problem'), [null, null]);
  });

  test('loses the records of a file that leaves, but not its answers', async () => {
    const { company, inFolder, file } = await follow();
    await company.put(file);
    await inFolder(setFileProblem, 'unread.csv', 'No mode');
    await company.save({ left: ['a.csv', 'unread.csv'] });
    assert.deepEqual(await company.records('fuel_entries'), []);
    assert.deepEqual([await company.sources('name'), await inFolder(listFolderFiles)], [[], []]);
    assert.deepEqual(await answersFor(company, 'a.csv'), file.answers);

    await company.put(file);
    assert.deepEqual(await company.sources('records'), [1]);
  });
});
