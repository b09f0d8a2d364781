import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();

/** The export sheet of a report of two trips whose rows have not come yet. */
async function openSheetEarly() {
  const books = await stage.books();
  await books.trip({ challan_no: 'C-1' });
  await books.trip({ challan_no: 'C-2' });
  const phone = await stage.open(books);
  const release = await phone.hold(/\/companies.*pending-challan(?!.*format=)/);
  await phone.openReport('Pending Challan List');
  await phone.tap('Share or export');
  await phone.see('Share Pending Challan List (summary)');
  return { phone, release };
}

test('a report that is still loading names its summary as one, and can be shared in full', async () => {
  const { phone } = await openSheetEarly();
  const summary = await phone.download('Share CSV');
  assert.match(summary.fileName, /-summary-/);

  const full = await phone.download('Share or export', 'In full', 'Share CSV');
  assert.match(full.text, /C-1.*C-2/s);
});

test('a report that unfolds behind the export sheet is shared in full', async () => {
  const { phone, release } = await openSheetEarly();
  release();
  await phone.see('Share Pending Challan List');
  const { fileName, text } = await phone.download('Share CSV');
  assert.doesNotMatch(fileName, /summary/);
  assert.match(text, /C-1.*C-2/s);
});
