import { sql } from 'kysely';
import { allOf } from '../books/request.js';
import { count, measure, money, remainder } from '../engine/figures.js';
import { byFreeText, byTruck, isUuid } from './groupings.js';
import { recordView } from './recordView.js';

const figures = {
  entries: count(),
  litres: measure('litres'),
  amount: money('amount'),
  cash_amount: money('amount', "mode = 'cash'"),
  credit_amount: remainder('amount', 'cash_amount'),
};

// A group's key leaves the other half blank, for all of a truck's or a pump's entries.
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
        ? {
            groupDetails: sql`json_build_object('drill', '.' || shown.key)`,
            group: byPump,
            line: { ...byTruck, drill: drillKey },
          }
        : {
            groupDetails: sql`json_build_object('drill', shown.key || '.')`,
            group: byTruck,
            line: { ...byPump, drill: (pump, truck) => drillKey(truck, pump) },
          }),
    };
  },
  async drill({ scope, search }, key) {
    const ids = key.split('.');
    const [truck, pump] = ids;
    if (ids.length !== 2 || !(truck || pump) || !ids.filter(Boolean).every(isUuid)) return undefined;
    const where = allOf(
      scope,
      truck && sql`truck_id = ${truck}`,
      pump && sql`pump_key = ${pump}`,
      await search?.fuel(),
    );
    return recordView('fuel', { where, figures });
  },
};
