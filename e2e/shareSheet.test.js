import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useStage } from './support/stage.js';

const stage = useStage();

/** Stands in for the system's share sheet, which a headless browser does not have. */
function addShareSheet(errorName) {
  navigator.canShare = () => true;
  navigator.share = async ({ files: [file] }) => {
    window.shared = { name: file.name, type: file.type, text: await file.text() };
    if (errorName) throw new DOMException('Not shared', errorName);
  };
}

async function exportTrips(errorName) {
  const books = await stage.books();
  await books.trip({ freight: 12345 });
  const phone = await stage.open(books);
  await phone.page.evaluate(addShareSheet, errorName);
  await phone.page.evaluate(() => {
    window.saved = [];
    HTMLAnchorElement.prototype.click = function () {
      window.saved.push(this.download);
    };
  });
  await phone.openReport('Trip Income Report');
  await phone.tap('Share or export', 'Share CSV');
  await phone.control('Share CSV').waitFor({ state: 'hidden' });
  return phone.page.evaluate(() => ({ shared: window.shared, saved: window.saved }));
}

test('an export goes to the share sheet where the browser has one', async () => {
  const { shared, saved } = await exportTrips();
  assert.match(shared.name, /\.csv$/);
  assert.match(shared.text, /12345\.00/);
  assert.deepEqual([shared.type, saved], ['text/csv', []]);
});

test('closing the share sheet saves nothing', async () => {
  assert.deepEqual((await exportTrips('AbortError')).saved, []);
});

test('an export that the browser refuses to share is downloaded', async () => {
  const { shared, saved } = await exportTrips('NotAllowedError');
  assert.deepEqual(saved, [shared.name]);
});
