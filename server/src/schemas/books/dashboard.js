import { nullable, text } from '../basics.js';
import { date, decimal, flag, listOf, object, whole } from './fields.js';
import { RANGE } from './queries.js';

const FIGURES = {
  trip_income: decimal,
  fuel_spend: decimal,
  voucher_total: decimal,
  bill_total: decimal,
  trip_count: whole,
  fuel_entry_count: whole,
  trucks_used: whole,
  drivers: whole,
};

export const dashboardQuery = object(RANGE);

export const dashboardResponse = object({
  as_of: date,
  from: date,
  to: date,
  has_records: flag,
  latest_date: nullable(date),
  first_trip_date: nullable(date),
  ...FIGURES,
  up_to_today: nullable(object(FIGURES)),
  trips_by_month: listOf(object({ month: text, count: whole })),
});
