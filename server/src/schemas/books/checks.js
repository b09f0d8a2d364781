import { CHECKS } from '../../../../common/books/checks.js';
import { RECORD_FIELDS } from '../../../../common/books/records.js';
import { nullable, text, uuid } from '../basics.js';
import { billLink, mismatches } from './details.js';
import { date, fieldProperties, listOf, object, whole } from './fields.js';
import { anyRecordProperties, itemsPage } from './lists.js';
import { oneOf, PAGING, RANGE } from './queries.js';

const RECORD_TYPES = Object.keys(RECORD_FIELDS);
const key = oneOf(...Object.keys(CHECKS));

export const checksQuery = object(RANGE);

export const checksResponse = object({
  as_of: date,
  from: date,
  to: date,
  items: listOf(object({ key, count: whole })),
});

export const findingsParams = { ...object({ key }), required: ['key'] };

export const findingsQuery = object({ ...RANGE, ...PAGING });

export const findingsResponse = itemsPage({
  ...object({
    type: oneOf(...RECORD_TYPES, 'truck', 'party'),
    ...anyRecordProperties(RECORD_TYPES),
    mismatches,
    bill: nullable(billLink),
    listed_on: listOf(billLink),
    twins: listOf(text),
    last_used: nullable(date),
    name: text,
    ...fieldProperties([
      'trips_paid',
      'copies',
      'day_total',
      'day_vouchers',
      'trips',
      'received',
      'difference',
    ]),
  }),
  description: 'A record, a truck or a party, with the fields by which its check explains it',
});

export const reconciliationQuery = { ...object({ ...RANGE, party: uuid }), required: ['party'] };

export const reconciliationResponse = object({
  as_of: date,
  ...fieldProperties([
    'closing',
    'invoiced_later',
    'received_later',
    'not_set_off',
    'paid_without_receipt',
    'overpaid',
    'outstanding',
  ]),
});
