import { nullable, text } from '../basics.js';
import { date, decimal, flag, listOf, object, whole } from './fields.js';
import { RANGE } from './queries.js';

export const dashboardQuery = object(RANGE);

export const dashboardResponse = object({
  as_of: date,
  from: date,
  to: date,
  has_records: flag,
  latest_date: nullable(date),
  trip_income: decimal,
  fuel_spend: decimal,
  voucher_total: decimal,
  bill_total: decimal,
  trip_count: whole,
  fuel_entry_count: whole,
  trucks_used: whole,
  drivers: whole,
  trips_by_month: listOf(object({ month: text, count: whole })),
});
