import { percentOf, priceOf, roundDown, rupees } from './amounts.js';

// How busy each month is, from January. The monsoon is slack.
const SEASON = [11, 11, 12, 11, 10, 8, 7, 7, 9, 11, 12, 12];

/** How many of `total` trips fall on each day. The last day always has one. */
export function spreadTrips(days, total) {
  const weights = days.map((day) => SEASON[day.slice(5, 7) - 1]);
  const whole = weights.reduce((sum, weight) => sum + weight);
  let passed = 0;
  const soFar = () => Math.floor((total * passed) / whole);
  return Object.fromEntries(
    days.map((day, i) => {
      const before = soFar();
      passed += weights[i];
      return [day, soFar() - before];
    }),
  );
}

function fillTank({ add, newId, between, percent, favour }, truck, date) {
  const litres = BigInt(between(50, 100)) * 1000n;
  return add('fuel_entries', {
    id: newId(),
    date,
    truck_id: truck.id,
    pump: favour(truck.pumps),
    litres,
    amount: priceOf(litres, BigInt(between(9020, 9260))),
    mode: percent(truck.owner ? 15 : 45) ? 'cash' : 'credit',
  });
}

/** One day's trips, each by a different truck, with the diesel bought for them. */
export function driveTrips(books, { trucks, contracts }, date, count) {
  const { add, newId, nextNumber, between, percent, pick, favour } = books;
  const firstTruck = between(0, trucks.length - 1);
  return Array.from({ length: count }, (_, i) => {
    const truck = trucks[(firstTruck + i) % trucks.length];
    const contract = favour(contracts);
    const tare = BigInt(truck.tare + between(0, 200));
    const load = BigInt(between(3600, 5600) * 5);
    const freight = priceOf(load, contract.rate);
    const hire = roundDown(percentOf(freight, 85), 100);
    // With a few owners, and now and then with the rest, the hire is settled only when it is paid.
    const hasHire = truck.owner?.agreesHireFirst && nextNumber('hired trip') % 7 !== 0;
    const row = add('trips', {
      id: newId(),
      date,
      truck_id: truck.id,
      driver_id: truck.owner && percent(8) ? null : pick(truck.drivers),
      party_id: contract.party.id,
      destination: contract.destination,
      material: contract.party.material,
      gross_wt: tare + load,
      tare_wt: tare,
      net_wt: load,
      challan_no: String(4000 + nextNumber('challan')),
      slip_no: `S-${nextNumber('slip')}`,
      rate: contract.rate,
      freight,
      advance: rupees(500 * between(0, 4)),
      owner: truck.owner?.name ?? null,
      hire: hasHire ? hire : null,
      bill_id: null,
      voucher_id: null,
    });
    const refuels = percent(40) || (date === books.today && i === 0);
    return { row, truck, contract, hire, fuel: refuels ? fillTank(books, truck, date) : undefined };
  });
}
