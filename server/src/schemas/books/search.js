import { DETAILED_TYPES } from '../../../../common/books/records.js';
import { text, uuid } from '../basics.js';
import { fieldProperties, flag, namesake, object } from './fields.js';
import { anyRecordProperties, itemsPage } from './lists.js';
import { oneOf, PAGING, SEARCH } from './queries.js';

export const findQuery = {
  ...object({
    q: SEARCH.q,
    type: oneOf(...DETAILED_TYPES),
    match: {
      ...oneOf('loose', 'number'),
      description: 'With number, only records whose own number is all of q',
    },
    ...PAGING,
  }),
  required: ['q'],
};

export const findResponse = itemsPage({
  ...object({ type: oneOf(...DETAILED_TYPES), number_match: flag, ...anyRecordProperties(DETAILED_TYPES) }),
  description: "A record, with its type's fields",
});

export const partiesQuery = object({ ...SEARCH, party: uuid, ...PAGING });

export const partiesResponse = itemsPage(
  object({ id: text, name: text, namesake, ...fieldProperties(['contact']) }),
);

export const trucksQuery = object({ ...SEARCH, truck: uuid, ...PAGING });

export const trucksResponse = itemsPage(object({ ...fieldProperties(['id', 'reg_no']), namesake }));
