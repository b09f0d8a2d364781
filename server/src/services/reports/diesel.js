import { sql } from 'kysely';
import { allOf } from '../books/request.js';
import { count, measure, money, remainder } from './figures.js';
import { byFreeText, byTruck, isUuid } from './groupings.js';
import { recordView } from './recordView.js';

const figures = {
  entries: count(),
  litres: measure('litres'),
  amount: money('amount'),
  cash_amount: money('amount', "mode = 'cash'"),
  credit_amount: remainder('amount', 'cash_amount'),
};

const drillKey = (truck, pump) => `${truck}.${pump}`;

export default {
  sources: ['fuel_entries'],
  figures,
  async view(request) {
    const byPump = byFreeText(request, 'fuel_entries', 'pump');
    return {
      source: sql`fuel_entries where ${allOf(request.scope, await request.search?.fuel())}`,
      figures,
      ...(request.query.by === 'pump'
        ? { group: byPump, line: { ...byTruck, drill: drillKey } }
        : { group: byTruck, line: { ...byPump, drill: (pump, truck) => drillKey(truck, pump) } }),
    };
  },
  async drill({ scope, search }, key) {
    const ids = key.split('.');
    if (ids.length !== 2 || !ids.every(isUuid)) return undefined;
    const where = allOf(scope, sql`truck_id = ${ids[0]} and pump_key = ${ids[1]}`, await search?.fuel());
    return recordView('fuel', { where, figures });
  },
};
