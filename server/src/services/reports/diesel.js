import { sql } from 'kysely';
import { isUuid } from '../../../../common/books/ids.js';
import { byPump, byTruck, readLabel } from '../books/groupings.js';
import { byMonth } from '../books/periods.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, measure, money, remainder } from '../engine/figures.js';

const figures = {
  entries: count(),
  litres: measure('litres'),
  amount: money('amount'),
  cash_amount: money('amount', "mode = 'cash'"),
  credit_amount: remainder('amount', 'cash_amount'),
};

// A group's key leaves the other half blank, for all of a truck's or a pump's entries.
const drillKey = (truck = '', pump = '') => `${truck}.${pump}`;

export async function view(request) {
  const trucks = { ...byTruck(request), drill: (truck, pump) => drillKey(truck, pump) };
  const pumps = { ...byPump(request), drill: (pump, truck) => drillKey(truck, pump) };
  const [group, line] = request.query.by === 'pump' ? [pumps, trucks] : [trucks, pumps];
  const where = allOf(request.scope, await request.search?.fuel());
  return { from: sql`fuel_entries`, where, figures, group, line };
}

export async function drill(request, key) {
  const ids = key.split('.');
  const [truck, pump] = ids;
  if (ids.length !== 2 || !(truck || pump) || !ids.filter(Boolean).every(isUuid)) return undefined;

  async function subject() {
    const truckName = truck && (await readLabel(request, byTruck(request), truck));
    const pumpName = pump && (await readLabel(request, byPump(request), pump));
    return [truckName, pumpName].filter(Boolean).join(' · ');
  }
  const where = allOf(
    request.scope,
    truck && sql`truck_id = ${truck}`,
    pump && sql`pump_key = ${pump}`,
    await request.search?.fuel(),
  );
  return recordView('fuel', { where, figures, group: byMonth, subject });
}
