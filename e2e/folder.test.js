import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import ExcelJS from 'exceljs';
import { todayIn } from '../common/dates.js';
import { createFolder, launchServer } from '../server/test/support/command.js';
import { launchBrowser } from './support/browser.js';
import { eventually, phoneOn } from './support/phone.js';

let scratch, browser, server;
before(async () => ([scratch, browser] = await Promise.all([createFolder(), launchBrowser()])));
after(async () => {
  await Promise.all([browser.close(), server?.stop()]);
  await scratch.remove();
});

/** Saves three trips of today: for 10,000, for 12,500, and for `lastFreight` in cell D5. */
function saveRegister(file, lastFreight) {
  const today = new Date(todayIn('Asia/Kolkata', new Date()));
  const workbook = new ExcelJS.Workbook();
  workbook
    .addWorksheet('Trips')
    .addRows([
      ['Konkan Roadways'],
      ['LR Date', 'Lorry No', 'Party Name', 'Freight'],
      [today, 'MH 12 AB 1234', 'Deccan Cement', 10000],
      [today, 'MH 14 GD 7702', 'Deccan Cement', 12500],
      [today, 'MH 12 AB 1234', 'Shree Logistics', lastFreight],
    ]);
  return workbook.xlsx.writeFile(file);
}

test('an office starts on its folder, and the figures follow an edited, a broken and a mended cell', async () => {
  const folder = path.join(scratch.folder, 'Konkan Roadways');
  const file = path.join(folder, 'Trips.xlsx');
  await mkdir(folder);
  await saveRegister(file, 7500);
  server = await launchServer({ DATA_DIR: path.join(scratch.folder, 'data') }, [
    'serve',
    folder,
    '--owner',
    '98765 43210',
  ]);

  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  const phone = phoneOn(page);
  const refreshUntilShown = (words) =>
    eventually(async () => {
      await phone.tap(/^Refresh/);
      await phone.text(words).first().waitFor({ timeout: 1000 });
    });

  const [, identifier, password] = /Sign in as (.+)\nPassword: (\S+)/.exec(server.output.stdout);
  await page.goto(server.url);
  await phone.signIn({ identifier, password });
  await phone.control('Konkan Roadways, switch company').waitFor();
  await phone.see('₹30,000');
  await phone.see(/books saved /);

  await saveRegister(file, 8000);
  await refreshUntilShown('₹30,500');

  const notice = /^Trips.xlsx could not be read. Showing it as saved at /;
  await saveRegister(file, { error: '#REF!' });
  await refreshUntilShown(notice);
  await phone.see('₹30,500');
  await phone.tap('Transactions');
  await phone.text(notice).click();
  await phone.see(/D5.*#REF!/);
  await phone.tap('Close', 'Dashboard');

  await saveRegister(file, 9000);
  await refreshUntilShown('₹31,500');
  await phone.seeNo(notice);
});
