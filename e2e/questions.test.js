// An owner's questions, on books of 30,000 trips and a phone of 360 × 640: three taps, and no scrolling.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { seedCompany } from '../server/src/seed/books.js';
import { TODAY } from './support/desktop.js';
import { eventually } from './support/phone.js';
import { useStage } from './support/stage.js';

const stage = useStage();
const company = { id: randomUUID(), profile: 0, trips: 30000, today: TODAY };
const THIS_MONTH = "date between '2027-01-01' and '2027-01-31'";
const THIS_YEAR = "date between '2026-04-01' and '2027-03-31'";

let seeded;

async function seed() {
  await stage.server.db.write((trx) => seedCompany(trx, company));
  // The generated firm is based in Pune, and so carries nothing there.
  await stage.server.sql("update trips set destination = 'Pune' where destination = 'Nashik'");
}

async function openBooks() {
  await (seeded ??= seed());
  return stage.open(company, { width: 360, height: 640 });
}

const RUPEES = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});

const largestDebtors = () =>
  stage.server.sql(
    `select parties.id, name, sum(total - paid)::text as owed from invoices join parties on parties.id = party_id
     where total > paid group by 1, 2 order by sum(total - paid) desc limit 5`,
  );

/** Taps each control, which must be on the screen already. */
async function tapInView(phone, ...names) {
  for (const name of names) {
    const isReachable = await phone.control(name).evaluate((node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return node.contains(document.elementFromPoint(x + width / 2, y + Math.min(height / 2, 16)));
    });
    assert.ok(isReachable, `${name} is out of view`);
    await phone.tap(name);
  }
}

/** Waits until the rows in view start with `beginnings`. */
const seeAtTop = (phone, beginnings) =>
  eventually(async () => {
    const rows = await phone.rowsInView();
    assert.deepEqual(
      beginnings.map((text, index) => rows[index]?.slice(0, text.length)),
      beginnings,
    );
  });

async function seeRateToPune(phone, partyId, period) {
  const [{ rate }] = await stage.server.sql(
    `select round(sum(freight) / sum(net_wt), 2)::text as rate from trips
     where party_id = $1 and destination = 'Pune' and rate <> 0 and net_wt <> 0 and ${period}`,
    [partyId],
  );
  assert.ok(rate, 'The party sent nothing to Pune');
  await eventually(async () => {
    const pune = (await phone.rowsInView()).find((row) => row.startsWith('Pune '));
    assert.ok(pune?.includes(` ${RUPEES.format(rate)}/t`), `${pune} lacks ${rate}`);
  });
}

test('Who owes most?', async () => {
  const phone = await openBooks();
  await tapInView(phone, 'Reports', /^Outstanding Report /);
  const debtors = await largestDebtors();
  await seeAtTop(
    phone,
    debtors.map(({ name, owed }) => `${name} ${RUPEES.format(owed)} `),
  );
});

test('Which truck did worst?', async () => {
  const phone = await openBooks();
  await tapInView(phone, 'Reports', /^Transport Summary /, 'Reverse to: Lowest freight');
  const trucks = await stage.server.sql(
    `select reg_no, sum(freight)::text as freight from trips join trucks on trucks.id = truck_id
     where ${THIS_MONTH} group by trucks.id order by sum(freight) limit 5`,
  );
  await seeAtTop(
    phone,
    trucks.map(({ reg_no: number, freight }) => `${number} ${RUPEES.format(freight)} `),
  );
});

test('What did this party pay per tonne to Pune? From the Reports tab', async () => {
  const phone = await openBooks();
  const [party] = await stage.server.sql(
    `select parties.id, name from trips join parties on parties.id = party_id
     where destination = 'Pune' and ${THIS_MONTH} group by 1, 2 order by count(*), name limit 1`,
  );
  await phone.tap('Reports');
  await tapInView(phone, /^Destination Report /, 'All parties');
  await phone.page.keyboard.type(party.name);
  await eventually(async () => assert.equal(await phone.page.getByRole('radio').count(), 1));
  await tapInView(phone, party.name);
  await seeRateToPune(phone, party.id, THIS_MONTH);
});

test('What did this party pay per tonne to Pune? From the dashboard, for a debtor', async () => {
  const phone = await openBooks();
  const [party] = await stage.server.sql(
    `select parties.id, name from invoices join parties on parties.id = party_id
     where total > paid and due_date < '${TODAY}' and party_id in (select party_id from trips where destination = 'Pune')
     group by 1, 2 order by sum(total - paid) desc limit 1`,
  );
  await tapInView(phone, /^Overdue /, new RegExp(`^${party.name} ₹`), `Rates of ${party.name}`);
  await seeRateToPune(phone, party.id, THIS_YEAR);
});

const LEAST_ROWS = {
  Account: 5,
  'Bill Register': 4,
  'Cash Report': 4,
  'Destination Report': 5,
  'Diesel Report': 5,
  'Trip Income Report': 5,
  'Loading Slip Report': 4,
  'Pending Challan List': 5,
  'Outstanding Report': 5,
  'Transport Summary': 5,
};

test('every report shows four whole rows before any scrolling, or five summary lines', async () => {
  const phone = await openBooks();
  await phone.tap('Reports');
  for (const [title, least] of Object.entries(LEAST_ROWS)) {
    await tapInView(phone, new RegExp(`^${title} `));
    await eventually(async () => {
      const rows = await phone.rowsInView();
      assert.ok(rows.length >= least, `${title} shows ${rows.length}`);
    });
    await phone.tap('Back');
  }
});
