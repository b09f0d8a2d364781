import assert from 'node:assert/strict';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { CFB } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import { readSource } from '../../src/import/read/index.js';
import { createFolder } from '../support/command.js';
import { readAsFile, sampleText } from './support/files.js';
import { answering, assertRefused, book, formatted, lines, read, valuesOf } from './support/reading.js';

const FIELDS = ['date', 'challan_no', 'net_wt', 'freight'];
const REGISTER = [
  '2026-12-03 0012 24.000 12000.00',
  '2026-12-05 0013 22.000 11000.00',
  '2026-12-18 0014 12.000 9000.00',
  '2026-12-18 0014 8.005 3882.43',
  '2026-12-28  0.000 1500.00',
];
const SERIALS = { '03/12/2026': 46359, '5-Dec-26': 46361.98, '18.12.2026': 46374.01, '28/12/2026': 46384 };

const registerText = await sampleText('Trip register.csv');
const registerCells = parse(registerText);
const withRealDates = registerCells.map((cells) =>
  cells.map((cell) => (cell in SERIALS ? formatted(SERIALS[cell], 'dd/mm/yyyy') : cell)),
);
const registerBook = (bookType) => book({ Sheet1: withRealDates }, { bookType });
const joinedBy = (separator) => lines(...registerCells.map((cells) => cells.join(separator)));

function withEnv(context, name, value) {
  const before = process.env[name];
  process.env[name] = value;
  context.after(() => {
    if (before === undefined) delete process.env[name];
    else process.env[name] = before;
  });
}

/** The register as a workbook, with its sheet's XML changed. */
function withSheetXml(change) {
  const zip = CFB.read(registerBook('xlsx'), { type: 'buffer' });
  const part = '/xl/worksheets/sheet1.xml';
  CFB.utils.cfb_add(zip, part, Buffer.from(change(Buffer.from(CFB.find(zip, part).content).toString())));
  return CFB.write(zip, { type: 'buffer', fileType: 'zip', compression: true });
}

function declaringSheetSize(bytes, size) {
  const entry = bytes.lastIndexOf('PK\x01\x02', bytes.lastIndexOf('xl/worksheets/sheet1.xml'));
  bytes.writeUInt32LE(size, entry + 24);
  return bytes;
}

describe('the register gives the same rows', () => {
  const tableRows = registerCells.map((cells) => `<tr><td>${cells.join('</td><td>')}</td></tr>`);
  const FILES = {
    'as CSV with a byte-order mark.csv': `\ufeff${registerText}`,
    'with semicolons.csv': `sep=;\n${joinedBy(';')}`,
    'with old Mac line endings.csv': registerText.replaceAll('\r\n', '\r'),
    'with no last line ending.CSV': registerText.trimEnd(),
    'as Unicode text.tsv': Buffer.from(`\ufeff${joinedBy('\t')}`, 'utf16le'),
    'as a workbook.xlsx': registerBook('xlsx'),
    'as Excel 97.xls': registerBook('biff8'),
    'as a workbook under the old name.xls': registerBook('xlsx'),
    'as XML.xls': registerBook('xlml'),
    'as a web page.xls': `\n<html><body><table>${tableRows.join('\n').replace('₹', '&#8377;')}</table></body></html>`,
    'as text with tabs.xls': joinedBy('\t'),
  };
  for (const [name, content] of Object.entries(FILES)) {
    test(name, async () => assert.deepEqual(valuesOf(await read(name, content), ...FIELDS), REGISTER));
  }

  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test(`in ${zone}`, async (context) => {
      withEnv(context, 'TZ', zone);
      for (const name of ['as a workbook.xlsx', 'as Excel 97.xls', 'as XML.xls']) {
        assert.deepEqual(valuesOf(await readAsFile(name, FILES[name]), ...FIELDS), REGISTER);
      }
    });
  }
});

describe('a file is refused when it is', () => {
  const header = 'Date,Truck,Party,Freight,Advance';

  test('not UTF-8', async () => {
    const file = Buffer.from(lines(header, '3/12/26,T1,Café,1,0'), 'latin1');
    await assertRefused(read('Trips.csv', file), /Trips.csv .* save it as CSV UTF-8 or .xlsx/);
  });

  test('a CSV that is cut short', async () => {
    await assertRefused(
      read('Trips.csv', `${header}\n3/12/26,T1,Konkan,7000,0\n4/12/26,T1,Konkan,70`),
      /cut short in row 3/,
    );
    await assertRefused(
      read('Trips.csv', `${header}\n3/12/26,T1,Konkan,"7,0`),
      /quotation mark out of place in row 2/,
    );
  });

  test('a CSV whose amounts have split at their commas', async () => {
    await assertRefused(read('Trips.csv', lines(header, '3/12/26,T1,Konkan,12,000,500')), /6 cells in row 2/);
    await assertRefused(
      read('Trips.csv', lines(header, '3/12/26,T1,Konkan,900,', '3/12/26,T1,Konkan,12,000,')),
      /6 cells in row 3/,
    );
    const strayComma = lines(header, '3/12/26,T1,Konkan,900,', '3/12/26,T1,Konkan,12000,500,');
    assert.deepEqual(valuesOf(await read('Trips.csv', strayComma), 'freight'), ['900.00', '12000.00']);
  });

  test('a workbook that is cut short anywhere', async () => {
    for (const bookType of ['xlsx', 'biff8', 'biff2', 'xlml', 'html']) {
      const whole = book(
        { Sheet1: [header.split(','), ...Array(200).fill(['3/12/26', 'T1', 'Konkan', 1, 0])] },
        { bookType },
      );
      for (const share of [0.01, 0.2, 0.4, 0.6, 0.8, 0.95]) {
        await assertRefused(
          read('Trips.xls', whole.subarray(0, whole.length * share)),
          /Trips.xls is damaged, half-written/,
        );
      }
    }
  });

  test('a workbook with a changed byte, or a sheet that cannot be parsed', async () => {
    const changed = registerBook('xlsx');
    changed.write('13', changed.indexOf('12,000.00'));
    await assertRefused(read('Trips.xlsx', changed), /damaged/);
    await assertRefused(
      read(
        'Trips.xlsx',
        withSheetXml((xml) => xml.replace('t="str"', 't="s"')),
      ),
      /damaged/,
    );
  });

  test('a workbook whose formulas were never calculated', async () => {
    async function withFormula(result, fullCalcOnLoad) {
      const workbook = new ExcelJS.Workbook();
      workbook.calcProperties.fullCalcOnLoad = fullCalcOnLoad;
      const trip = ['3/12/26', 'T1', 'Konkan', { formula: '20.005*485', result }];
      workbook.addWorksheet('Trips').addRows([header.split(','), trip]);
      return read('Trips.xlsx', await workbook.xlsx.writeBuffer());
    }
    const noResult = /D2: "=20.005\*485" is a formula with no saved result/;
    await assertRefused(withFormula(undefined, false), noResult);
    await assertRefused(withFormula(0, true), noResult);
    assert.deepEqual(valuesOf(await withFormula(20.005 * 485, true), 'freight'), ['9702.43']);
  });

  test('password-protected', async () => {
    const modern = CFB.utils.cfb_new();
    CFB.utils.cfb_add(modern, '/EncryptionInfo', Buffer.from([4, 0, 4, 0, 64, 0, 0, 0]));
    CFB.utils.cfb_add(modern, '/EncryptedPackage', Buffer.alloc(4096, 7));
    await assertRefused(
      read('Trips.xlsx', CFB.write(modern, { type: 'buffer' })),
      /Trips.xlsx is password-protected/,
    );

    const old = CFB.read(registerBook('biff8'), { type: 'buffer' });
    const records = Buffer.from(CFB.find(old, '/Workbook').content);
    const filePassRecord = Buffer.from('2f000600000012345678', 'hex');
    CFB.utils.cfb_add(
      old,
      '/Workbook',
      Buffer.concat([records.subarray(0, 20), filePassRecord, records.subarray(20)]),
    );
    await assertRefused(
      read('Trips.xls', CFB.write(old, { type: 'buffer' })),
      /Trips.xls is password-protected/,
    );
  });

  test('over 50 MB', async () => {
    await assertRefused(read('Trips.csv', Buffer.alloc(50 * 1024 * 1024 + 1)), /over the limit of 50 MB/);
  });

  test('over 500,000 rows', async () => {
    await assertRefused(read('Trips.csv', lines(header) + '1,2\n'.repeat(500_001)), /limit of 500,000 rows/);
    await assertRefused(
      read(
        'Trips.xlsx',
        withSheetXml(() => '<row></row>'.repeat(500_002)),
      ),
      /limit of 500,000 rows/,
    );
  });

  test('over 15,000,000 cells, with the gaps before far columns', async () => {
    const farRows = Array.from(
      { length: 1000 },
      (_, i) => `<row r="${i + 20}"><c r="XFD${i + 20}"><v>1</v></c></row>`,
    );
    const far = withSheetXml((xml) => xml.replace('</sheetData>', `${farRows.join('')}</sheetData>`));
    await assertRefused(read('Trips.xlsx', far), /limit of 15,000,000 cells/);
    const wide = lines(header) + `1${','.repeat(15_000)}\n`.repeat(1000);
    await assertRefused(read('Trips.csv', wide), /limit of 15,000,000 cells/);
  });

  test('an endless row, whatever line breaks and quotation marks its cells hold', async () => {
    for (const cell of ['', '"a\nb"', '"a""\nb"', '5" pipe']) {
      const row = `${cell},`.repeat(1_000_001);
      await assertRefused(read('Trips.csv', lines(header, row)), /a row of over 1,000,000 characters/);
    }
    await assertRefused(read('Trips.csv', ','.repeat(2_000_000)), /a row of over 1,000,000 characters/);
    await assertRefused(read('Trips.csv', lines(header, ','.repeat(16_384))), /a row of over 16,384 cells/);

    const longRow = `3/12/26,T1,5" pipe,"${'x,'.repeat(10_000)}"`;
    const source = await read('Trips.csv', lines('Date,Truck,Party,Note', ...Array(60).fill(longRow)));
    assert.deepEqual(valuesOf(source, 'party'), Array(60).fill('5" pipe'));
  });

  test('hyperlinks over a whole sheet, but not over some rows', async () => {
    const linked = (...ranges) => {
      const links = ranges.map((range) => `<hyperlink location="Sheet1!A1" ref="${range}"/>`).join('');
      return withSheetXml((xml) =>
        xml.replace('</sheetData>', `</sheetData><hyperlinks>${links}</hyperlinks>`),
      );
    };
    for (const ranges of [['A1:XFD1048576'], ['A1:A1048576', 'B1:B1048576']])
      await assertRefused(read('Trips.xlsx', linked(...ranges)), /hyperlinks on over the limit/);
    assert.deepEqual(valuesOf(await read('Trips.xlsx', linked('A1:Z500', 'B2')), ...FIELDS), REGISTER);
  });

  test('a zip bomb, whether or not it admits its size', async () => {
    const padded = () => withSheetXml((xml) => xml + ' '.repeat(1_000_000));
    await assertRefused(
      read('Trips.xlsx', declaringSheetSize(padded(), 501 * 1024 * 1024)),
      /unpacks to over the limit of 500 MB/,
    );
    await assertRefused(read('Trips.xlsx', declaringSheetSize(padded(), 5000)), /damaged/);
  });

  test('missing, a folder or no spreadsheet, and the message has no path', async (context) => {
    const { folder, remove } = await createFolder();
    context.after(remove);
    await mkdir(path.join(folder, 'Old.csv'));
    const missing = { message: 'Trips.csv cannot be opened: there is no such file.', isTransient: true };
    await assert.rejects(readSource(path.join(folder, 'Trips.csv')), missing);
    await assertRefused(readSource(path.join(folder, 'Old.csv')), 'Old.csv is not a file.');
    await assertRefused(readSource(path.join(folder, 'Trips.pdf')), /^Trips.pdf is not a spreadsheet/);
  });
});

describe('readSource', () => {
  test("gives whole rows, the file's saving time and the answers to its questions", async (context) => {
    const { folder, remove } = await createFolder();
    context.after(remove);
    const file = path.join(folder, 'Diesel.csv');
    await writeFile(file, await sampleText('Diesel.csv'));

    const source = await readSource(file, { name: 'December', ask: answering('credit') });
    assert.equal(source.name, 'December');
    assert.deepEqual(source.savedAt, (await stat(file)).mtime);
    assert.deepEqual(source.sheets[0].rows[0], {
      row: 2,
      cancelled: false,
      date: '2026-12-02',
      truck: 'MH12AB1234',
      pump: 'Highway Fuels',
      litres: '60.000',
      amount: '5400.00',
      mode: 'credit',
    });
    assert.deepEqual(valuesOf(await readSource(file, { remembered: source.answers }), 'mode'), [
      'credit',
      'credit',
    ]);
  });

  test('goes on without the answer to an optional question', async () => {
    const source = await readAsFile('Trips.csv', lines('Date,Truck,Party,Kiraya', '3/12/26,T1,Konkan,900'));
    assert.deepEqual(source.sheets[0].summary.ignored, [{ header: 'Kiraya', letter: 'D' }]);
  });

  const longFile = lines('Date,Truck,Party') + '3/12/26,T1,Konkan\n'.repeat(4500);

  test('reports its progress through a long sheet', async () => {
    const steps = [];
    const source = await readAsFile('Trips.csv', longFile, {
      onProgress: ({ step, done }) => steps.push(done ?? step),
    });
    assert.deepEqual(steps, ['opening', 2000, 4000, 4500]);
    assert.equal(source.sheets[0].rows.at(-1).row, 4501);
  });

  test('stops when it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = ({ step }) => step === 'reading' && controller.abort();
    await assert.rejects(readAsFile('Trips.csv', longFile, { signal: controller.signal, onProgress }), {
      name: 'AbortError',
    });
  });
});
