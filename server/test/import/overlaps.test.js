import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { counted, useImporter } from './support/importer.js';
import { challans, csv, sheet, workbook } from './support/sources.js';

const newCompany = useImporter();

const trips = (name, rows) => csv(name, 'trips', rows);

async function challansIn(company) {
  const numbers = (await company.values('trips', 'challan_no')).map(Number);
  return numbers.sort((a, b) => a - b);
}

describe('a row that two files hold', () => {
  test('has the values of the file saved last, whichever is imported last, until neither holds it', async () => {
    const older = trips('z.csv', challans(1, 1, { freight: 100 }));
    const newer = trips('a.csv', challans(1, 1, { freight: 200 }));
    for (const files of [
      [older, newer],
      [newer, older],
    ]) {
      const company = await newCompany();
      for (const file of files) await company.put(file);
      const [{ id, freight }] = await company.records('trips');
      assert.equal(freight, '200.00');
      assert.deepEqual(await company.sources('records'), [1, 1]);

      await company.remove('a.csv');
      assert.deepEqual(await company.values('trips', 'id', 'freight'), [[id, '100.00']]);
      assert.deepEqual((await company.remove('z.csv')).counts, { trips: counted({ removed: 1 }) });
    }
  });

  test('counts once on two sheets of one workbook too', async () => {
    const company = await newCompany();
    const all = sheet('trips', challans(1, 3), 'All');
    await company.put(workbook('a.xlsx', all, sheet('trips', challans(2, 3), 'Pending')));
    assert.deepEqual(await challansIn(company), [1, 2, 3]);
    assert.deepEqual(await company.sources('records'), [3]);
  });

  test('is paired with its equal among rows known the same way', async () => {
    const company = await newCompany();
    const [first, second] = [100, 200].map((freight) => ({ challan_no: '1', freight }));
    await company.put([trips('a.csv', [first, second]), trips('b.csv', [second])], { keep: true });
    assert.deepEqual(await company.values('trips', 'freight'), ['100.00', '200.00']);
  });
});

test('a renamed file writes nothing', async () => {
  const company = await newCompany();
  const file = trips('a.csv', challans(1, 30));
  await company.put(file);
  const before = await company.everything();
  await company.save({ put: [{ ...file, name: 'b.csv' }], remove: ['a.csv'] });
  assert.deepEqual(await company.everything(), before);
  assert.deepEqual(await company.sources('name'), ['b.csv']);
});

describe('a cancelled row', () => {
  const cancelled = { challan_no: '2', cancelled: true };

  test('cancels that row in a file saved earlier, unasked, while its own file is there', async () => {
    const company = await newCompany();
    const older = trips('old.csv', challans(1, 2));
    await company.put(trips('new.csv', [{ challan_no: '1' }, cancelled]));
    await company.put(older);
    assert.deepEqual(await challansIn(company), [1]);
    assert.deepEqual(await company.sources('records'), [1, 1]);

    await company.remove('new.csv');
    assert.deepEqual(await challansIn(company), [1, 2]);
  });

  test('leaves that row in a file saved later', async () => {
    const company = await newCompany();
    await company.put([trips('old.csv', [cancelled]), trips('new.csv', challans(2, 2))]);
    assert.deepEqual(await challansIn(company), [2]);
  });

  test('leaves a row that was issued again in its own file, and in a copy of that', async () => {
    const company = await newCompany();
    const sheets = [
      sheet('trips', [cancelled, { challan_no: '2', freight: 7 }]),
      sheet('trips', [cancelled], 'Cancelled'),
    ];
    for (const name of ['a.xlsx', 'copy.xlsx']) {
      await company.put(workbook(name, ...sheets));
      assert.deepEqual(await company.values('trips', 'freight'), ['7.00']);
    }
  });
});

describe('an older version', () => {
  /** A company that has imported trips 1 to 4, and a newer file in which 4 has become 5. */
  async function corrected() {
    const company = await newCompany();
    const older = trips('old.csv', challans(1, 4));
    await company.put(older);
    return { company, older, newer: trips('new.csv', [...challans(1, 3), { challan_no: '5' }]) };
  }

  test('is a question that names both files and the rows, whichever is imported last', async () => {
    const { company, older, newer } = await corrected();
    const message = /^new\.csv .* of old\.csv: it holds 3 of its 4 rows.* row 5 \(10 Dec.*--replace.*--keep/;
    await assert.rejects(company.put(newer), { source: 'new.csv', message });
    assert.deepEqual(await challansIn(company), [1, 2, 3, 4]);

    await company.remove('old.csv');
    await company.put(newer);
    await assert.rejects(company.put(older), { source: 'old.csv', message });
  });

  test('is one from half of the rows, and not below', async () => {
    const company = await newCompany();
    await company.put(trips('old.csv', challans(1, 6)));
    await assert.rejects(company.put(trips('new.csv', challans(1, 3))), /holds 3 of its 6 rows/);
    await company.put(trips('new.csv', challans(1, 2)));
  });

  test("counts only the rows within the newer sheet's dates", async () => {
    const company = await newCompany();
    const on = (...days) => days.map((day) => ({ challan_no: `${day}`, date: `2026-12-${day}` }));
    await company.put(trips('old.csv', on(10, 11, 12, 13, 14)));
    await company.put(trips('new.csv', on(11, 12, 13)));
    await assert.rejects(
      company.put(trips('new.csv', on(11, 13))),
      /2 of its 3 rows from 11 Dec 2026 to 13 Dec/,
    );
  });

  test('loses the rows with --replace, also when it is imported again, until it is the only file', async () => {
    const { company, older, newer } = await corrected();
    const { counts } = await company.put(newer, { replace: true });
    assert.deepEqual(counts, { trips: counted({ added: 1, removed: 1, unchanged: 3 }) });
    assert.deepEqual(await company.sources('name', 'records'), [
      ['new.csv', 4],
      ['old.csv', 3],
    ]);

    await company.put(older);
    await company.put(newer);
    await company.save({ put: [{ ...older, name: 'backup.csv' }], left: ['old.csv'] });
    assert.deepEqual(await challansIn(company), [1, 2, 3, 5]);

    await company.remove('new.csv');
    assert.deepEqual(await challansIn(company), [1, 2, 3, 4]);
  });

  test('is asked about again for each further row, since --replace is not remembered', async () => {
    const { company, newer } = await corrected();
    await company.put(newer, { replace: true });
    await assert.rejects(company.put(trips('new.csv', challans(1, 2))), /Only old\.csv has row 4 \([^;]*$/);
  });

  test('keeps the rows with --keep, which is remembered for that source only', async () => {
    const { company, older, newer } = await corrected();
    await company.put(newer, { keep: true });
    await company.put(older);
    await company.put(trips('new.csv', [...challans(1, 2), { challan_no: '5' }]));
    assert.deepEqual(await challansIn(company), [1, 2, 3, 4, 5]);
    await assert.rejects(company.put(trips('third.csv', challans(2, 4))), { source: 'third.csv' });

    await company.put(newer, { replace: true });
    assert.deepEqual(await challansIn(company), [1, 2, 3, 5]);
  });

  for (const [answer, expected] of Object.entries({ replace: [1, 2, 3, 5], keep: [1, 2, 3, 4, 5] })) {
    test(`takes the answer "${answer}" as it does the option`, async () => {
      const { company, newer } = await corrected();
      const offered = [];
      async function ask({ choices }) {
        offered.push(choices.map((choice) => choice.value));
        return answer;
      }
      await company.put(newer, { ask });
      await company.put(newer, { ask });
      assert.deepEqual(offered, [['replace', 'keep']]);
      assert.deepEqual(await challansIn(company), expected);
    });
  }

  test("takes a replaced invoice's lines with it", async () => {
    const company = await newCompany();
    const file = (name, party, amount) =>
      workbook(
        name,
        sheet('invoices', [{ invoice_no: '1' }, { invoice_no: '2', party }]),
        sheet('invoice-lines', [{ invoice_no: '2', amount }]),
      );
    await company.put(file('old.xlsx', 'Wrong Works', 100));
    await company.put(file('new.xlsx', 'Right Works', 120), { replace: true });
    assert.deepEqual(await company.values('invoice_lines', 'amount'), ['120.00']);
  });
});

describe('a large loss', () => {
  for (const [before, after, isQuestion] of [
    [12, 2, false],
    [12, 1, true],
    [55, 44, false],
    [54, 43, true],
  ]) {
    test(`from ${before} records to ${after} is ${isQuestion ? 'a' : 'no'} question`, async () => {
      const company = await newCompany();
      await company.put(trips('a.csv', challans(1, before)));
      const shorter = trips('a.csv', challans(1, after));
      if (isQuestion) {
        const message = new RegExp(`^a\\.csv has lost 11 of its ${before} records.*--replace.*--name`);
        await assert.rejects(company.put([csv('b.csv', 'fuel', [{}]), shorter]), {
          source: 'a.csv',
          message,
        });
        assert.deepEqual(await company.sources('records'), [before]);
      }
      await company.put(shorter, { replace: isQuestion });
      assert.equal((await challansIn(company)).length, after);
    });
  }

  const november = challans(1, 20, { date: '2026-11-10' });
  const december = challans(21, 40);

  test('is what a new period under an old name looks like, and another name adds it', async () => {
    const company = await newCompany();
    await company.put(trips('export.csv', november));
    await assert.rejects(company.put(trips('export.csv', december), { keep: true }), /lost 20 of its 20/);
    await company.put(trips('December', december));
    assert.equal((await challansIn(company)).length, 40);
  });

  test('is none if another file holds the records', async () => {
    const company = await newCompany();
    await company.put([trips('export.csv', november), trips('November.csv', november)]);
    await company.put(trips('export.csv', december));
    assert.equal((await challansIn(company)).length, 40);
  });

  test('is none if the rows say that they are cancelled', async () => {
    const company = await newCompany();
    await company.put(trips('a.csv', december));
    await company.put(trips('a.csv', challans(21, 40, { cancelled: true })));
    assert.deepEqual(await challansIn(company), []);
  });
});
