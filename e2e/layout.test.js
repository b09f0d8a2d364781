import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { DEMO_ACCOUNT, DEMO_SUPPORT, loadDemo } from '../server/src/seed/demo.js';
import { invoice104, TODAY } from './support/desktop.js';
import { SCREENSHOTS } from './support/printing.js';
import { useStage } from './support/stage.js';
import { tour } from './support/tour.js';

const stage = useStage();

/** Runs in the page: text that leaves the screen or its box, and amounts broken over two lines. */
function textCutOff() {
  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const rectsOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const parent = node.parentElement;
    if (!node.data.trim() || !parent.checkVisibility() || parent.closest('[aria-hidden=true], noscript'))
      continue;
    const box = parent.getBoundingClientRect();
    // A row of chips scrolls sideways, so it may run past the screen.
    const chips = parent.closest('[role=group]');
    const scrolls = chips && getComputedStyle(chips).overflowX === 'auto';
    const left = (scrolls ? box.left : Math.max(0, box.left)) - 1;
    const right = (scrolls ? box.right : Math.min(innerWidth, box.right)) + 1;
    if (
      rectsOf(node, 0, node.length).some(
        (rect) => rect.left < left || rect.right > right + (/\s/.test(node.data) ? 8 : 0),
      )
    )
      problems.push(`Cut off: ${node.data}`);
    for (const { index, 0: amount } of node.data.matchAll(/₹[\d,.]*\d/g)) {
      const tops = rectsOf(node, index, index + amount.length).map((rect) => rect.top);
      if (Math.max(...tops) - Math.min(...tops) > 6) problems.push(`Broken: ${amount} in ${node.data}`);
    }
  }
  return problems;
}

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Tours the app as `account`, keeping a screenshot of each screen, and gives what `check` finds. */
async function problemsOnTour(label, account, options, check) {
  const phone = await stage.visit(options);
  const problems = [];
  async function look(name) {
    await phone.page.screenshot({ path: path.join(SCREENSHOTS, label, `${name}.png`) });
    problems.push(...(await check(phone.page)).map((problem) => `${name}: ${problem}`));
  }
  await phone.see('Email or phone number');
  await look('sign-in');
  await phone.signIn(account);
  await tour(phone, look);
  return problems;
}

/** Amounts of twelve crore with paise, and names far longer than a line. */
async function awkwardBooks() {
  const books = await stage.books('Shree Siddhivinayak Heavy Haulage and Logistics Private Limited');
  const amount = '123456789.50';
  const party = 'Maharashtra State Co-operative Cement & Allied Products Federation';
  const date = '2026-12-15';
  const voucher = await books.voucher({
    date,
    payee: party,
    gross: amount,
    tds: '1234567.89',
    diesel_deduction: '12345678.90',
    net: amount,
    mode: 'cash',
  });
  const bill = await books.bill({ date, party, gross: amount, net: amount });
  await books.billTrip(
    bill,
    await books.trip({
      date,
      party,
      freight: amount,
      advance: amount,
      destination: 'Chhatrapati Sambhajinagar Industrial Area',
      voucher_id: voucher.id,
    }),
  );
  await books.fuel({ date, amount, litres: '1234567.125', pump: party });
  await invoice104(books, { date, party, due_date: date, total: amount, paid: '1234567.89' });
  await books.receipt({ date, party, amount: '23456789.50', mode: 'cash' });
  return books;
}

const cutOff = (page) => page.evaluate(textCutOff);

test('axe finds no serious fault on any screen of the demo, and nothing is cut off', async () => {
  await stage.server.db.write((trx) => loadDemo(trx, TODAY));
  await stage.server.setSupport(DEMO_SUPPORT);
  const check = async (page) => [...(await seriousFaults(page)), ...(await cutOff(page))];
  assert.deepEqual(await problemsOnTour('390', DEMO_ACCOUNT, {}, check), []);
});

test('nothing is cut off at 320 wide', async () => {
  const account = await stage.account(await awkwardBooks());
  assert.deepEqual(await problemsOnTour('320', account, { width: 320, height: 700 }, cutOff), []);
});

test('nothing is cut off at 320 wide with text half as large again', async () => {
  const account = await stage.account(await awkwardBooks());
  assert.deepEqual(
    await problemsOnTour('320-large', account, { width: 320, height: 1200, textSize: 24 }, cutOff),
    [],
  );
});
