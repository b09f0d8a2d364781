import { rupees } from './amounts.js';
import { BRANDS, CARRIERS, PUMPS, REGISTRARS, SERIES, TOWNS, TRADES } from './names.js';

const TRIPS_PER_TRUCK = 300;
const TRIPS_PER_PARTY = 2500;
const TRUCKS_PER_SALE = 30;

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const cycle = (items, i) => items[i % items.length];

// The two lists' lengths share no factor, so every pairing comes before a town is needed to tell firms apart.
function firmName(i, kinds, shift) {
  const round = Math.floor(i / (BRANDS.length * kinds.length));
  const name = `${cycle(BRANDS, i + shift)} ${cycle(kinds, i)}`;
  return round === 0 ? name : `${name}, ${cycle(TOWNS, round)}`;
}

// No real PAN has 0000 for its digits.
function inventPan(i) {
  const letter = (place) => String.fromCharCode(65 + (Math.floor(i / 26 ** place) % 26));
  return `${letter(2)}${letter(1)}${letter(0)}PZ0000A`;
}

const createOwner = (i, shift) => ({
  name: firmName(i, CARRIERS, shift),
  tds: cycle([1, 2, 1, 0], i),
  pan: i % 8 === 4 ? null : inventPan(i),
  agreesHireFirst: i % 8 !== 6,
});

function createTrucks({ add, newId, between, pick }, count) {
  const shift = between(0, BRANDS.length);
  const owners = times(count, (i) => createOwner(i, shift));
  const firstPlate = between(0, 8999);
  const addDriver = (i) =>
    add('drivers', { id: newId(), name: `Driver ${String(i + 1).padStart(2, '0')}` }).id;
  let hired = 0;
  return times(count, (i) => {
    const plate = `${cycle(REGISTRARS, i)} ${cycle(SERIES, i)} ${1000 + ((firstPlate + i * 2767) % 9000)}`;
    return {
      id: add('trucks', { id: newId(), reg_no: plate }).id,
      drivers: i % 5 === 0 ? [addDriver(i), addDriver(count + i / 5)] : [addDriver(i)],
      // Seven trucks in ten are hired, and one owner in five has two of them.
      owner: i % 10 < 7 ? owners[Math.floor((hired++ * 5) / 6)] : undefined,
      tare: between(9000, 12000),
      pumps: times(3, () => pick(PUMPS)),
    };
  });
}

function createParties({ add, newId, between }, count) {
  const shift = between(0, BRANDS.length);
  const trades = TRADES.map(([trade]) => trade);
  return times(count, (i) => ({
    ...add('parties', {
      id: newId(),
      name: firmName(i, trades, shift),
      contact: i % 8 === 7 ? null : `55502 ${10000 + i}`,
      credit_days: cycle([30, 30, 21, 45], i),
    }),
    material: cycle(TRADES, i)[1],
    isInterstate: i % 3 === 1,
    gstRate: cycle([18, 5], i),
    keepsBackTds: i % 8 === 2,
  }));
}

/** Trucks, drivers, customers and their contracts, in numbers that can carry `trips` trips. */
export function createFleet(books, trips) {
  const parties = createParties(books, Math.max(9, Math.ceil(trips / TRIPS_PER_PARTY)));
  const newcomer = parties.pop();
  const routes = trips < 5000 ? 2 : 4;
  const contracts = times(parties.length * routes, (i) => ({
    party: cycle(parties, i),
    destination: books.favour(TOWNS),
    rate: rupees(5 * books.between(80, 190)),
  }));
  const trucks = createTrucks(books, Math.max(14, Math.ceil(trips / TRIPS_PER_TRUCK)));
  return { trucks, parties, newcomer, contracts };
}

/** A few hired trucks pass to the owner of the next truck, so that their diesel has two owners. */
export function sellTrucks({ trucks }) {
  for (let i = 1; i + 1 < trucks.length; i += TRUCKS_PER_SALE) trucks[i].owner = trucks[i + 1].owner;
}
