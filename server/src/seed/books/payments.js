import { CASH_PAYMENT_LIMIT } from '../../../../common/books/checks.js';
import { percentOf, roundDown, rupees, sumOf } from './amounts.js';
import { lotsOf, serial } from './lots.js';

const WEEKS_BETWEEN_WRONG_NETS = 13;
const WORKSHOP = { name: 'Highway Tyres and Repairs', tds: 2, pan: 'ZZZFZ0000A' };

function addVoucher({ add, newId, nextNumber }, fields) {
  return add('vouchers', { ...fields, id: newId(), voucher_no: serial('PV', nextNumber('voucher')) });
}

function pay(books, payee, { date, gross, dieselDrawn = 0n }) {
  const tds = percentOf(gross, payee.tds);
  const diesel = dieselDrawn < gross - tds ? dieselDrawn : roundDown(gross / 2n, 100);
  const net = gross - tds - diesel;
  return addVoucher(books, {
    date,
    payee: payee.name,
    payee_pan: payee.pan,
    gross,
    tds,
    diesel_deduction: diesel,
    net,
    mode: net <= rupees(CASH_PAYMENT_LIMIT) && books.percent(22) ? 'cash' : 'bank',
  });
}

function payOwner(books, { key: owner, trips, rows, date }) {
  // Diesel on credit comes on the pump's bill, but the slip for a cash fill can be lost and never deducted.
  const isRemembered = (fuel) => fuel && (fuel.mode === 'credit' || books.percent(70));
  const fills = trips.map((trip) => trip.fuel).filter(isRemembered);
  const voucher = pay(books, owner, {
    date,
    gross: sumOf(trips, 'hire') - sumOf(rows, 'advance'),
    dieselDrawn: sumOf(fills, 'amount'),
  });
  for (const row of rows) row.voucher_id = voucher.id;
  return voucher;
}

/** On purpose, so that the demo's books check has a wrong net and a double payment to show. */
function makeMistakes(books, vouchers, weeksAgo) {
  if (vouchers.length === 0) return;
  if (weeksAgo % WEEKS_BETWEEN_WRONG_NETS === 0) {
    const mistyped = vouchers.at(-3) ?? vouchers[0];
    mistyped.net += rupees(100);
  }
  if (weeksAgo === 0) addVoucher(books, vouchers.at(-1));
}

/** Pays each owner the hire of a week's trips, less advances, TDS and the diesel put into their trucks. */
export function payOwners(books, driven, { days, weeksAgo }) {
  if (weeksAgo % 4 === 1) pay(books, WORKSHOP, { date: days[0], gross: rupees(500 * books.between(8, 40)) });
  const vouchers = lotsOf(driven, (trip) => trip.truck.owner, days).map((lot) => payOwner(books, lot));
  makeMistakes(books, vouchers, weeksAgo);
}
