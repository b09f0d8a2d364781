import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();

const cardOf = ({ page }, name) => page.getByTestId('company').filter({ hasText: name });
const seeOnCard = (phone, name, pattern) =>
  eventually(async () => assert.match((await cardOf(phone, name).innerText()).replace(/\s+/g, ' '), pattern));

async function openComparison() {
  const [a, b] = [await stage.books('A Roadways'), await stage.books('B Roadways', { fy_start_month: 1 })];
  await a.trip({ freight: 11000, driver: 'Ramesh' });
  await a.trip({ freight: 10000, date: '2026-12-02' });
  await a.fuel();
  await a.voucher();
  await a.bill();
  await b.trip({ freight: 22000 });
  await b.trip({ freight: 5000, date: '2026-12-20' });
  const phone = await stage.open([a, b]);
  await phone.tap('Compare companies');
  await seeOnCard(phone, 'B Roadways', /Trip income ₹22,000/);
  return { phone, b };
}

test('a user with one company has nothing to compare', async () => {
  const phone = await stage.open(await stage.books());
  await phone.see('Trips per month');
  await phone.seeNo('Compare companies');
});

test('each company has its eight figures, for its own financial year', async () => {
  const { phone } = await openComparison();
  await seeOnCard(
    phone,
    'A Roadways',
    /Trip income ₹11,000 .* 10% from ₹10,000 Fuel spend ₹4,600 Voucher total ₹14,800 Bill total ₹9,750 1 trip · 1 truck · 1 driver · 1 fuel entry Updated 12:0\d pm$/,
  );
  await phone.tap('Financial year');
  await seeOnCard(phone, 'A Roadways', /Trip income ₹21,000/);
  await seeOnCard(
    phone,
    'B Roadways',
    /1 Jan 2027 – 31 Dec 2027 Compared with 1 – 6 Jan 2026 Trip income ₹22,000/,
  );
});

test('incomes are drawn as bars only when they are for the same dates', async () => {
  const { phone } = await openComparison();
  const bars = () =>
    phone.page.getByTestId('income-bar').evaluateAll((all) => all.map((bar) => bar.style.width));
  assert.deepEqual(await bars(), ['50%', '100%']);
  await phone.tap('Financial year');
  await seeOnCard(phone, 'A Roadways', /Trip income ₹21,000/);
  assert.deepEqual(await bars(), ['0%', '0%']);
});

test('a company that could not be refreshed says so beside one that was', async () => {
  const { phone, b } = await openComparison();
  await phone.page.clock.fastForward('30:00');
  await phone.page.route(new RegExp(`${b.id}/dashboard`), (route) => route.fulfill({ status: 502 }));
  await phone.tap('Refresh');
  await seeOnCard(phone, 'A Roadways', /Updated 12:3\d pm$/);
  await seeOnCard(phone, 'B Roadways', /₹22,000.* Not refreshed since 12:0\d pm$/);
});

test('a tap shows that company’s dashboard for the same period', async () => {
  const { phone } = await openComparison();
  await phone.tap('Financial year');
  await phone.press(cardOf(phone, 'A Roadways'));
  await phone.seeTotals({ 'Trip income': '₹21,000' });

  await phone.tap('Compare companies', 'Custom', 'Last month');
  await phone.press(cardOf(phone, 'B Roadways'));
  await phone.control('B Roadways, switch company').waitFor();
  await phone.seeTotals({ 'Trip income': '₹5,000' });
});

test('a lost membership leaves nothing of that company behind', async () => {
  const { phone, b } = await openComparison();
  await stage.server.removeMember(phone.account.identifier, b.id);
  await phone.tap('Financial year');
  await phone.see('You no longer have access to B Roadways');
  await phone.seeNo(/^B Roadways$|₹22,000/);
  await seeOnCard(phone, 'A Roadways', /Trip income ₹21,000/);
  await eventually(async () => assert.doesNotMatch(await phone.storage(), new RegExp(`${b.id}|B Roadways`)));
});
