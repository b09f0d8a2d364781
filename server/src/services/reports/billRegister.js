import { BILL_FIGURES } from '../books/lists.js';
import { byDay } from '../books/periods.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';

export async function view({ scope, search }) {
  return recordView('bill', {
    where: allOf(scope, await search?.bill()),
    figures: BILL_FIGURES,
    group: byDay,
  });
}
