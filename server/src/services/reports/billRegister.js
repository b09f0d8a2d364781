import { byDay } from '../books/periods.js';
import { recordView } from '../books/recordView.js';
import { allOf } from '../books/request.js';
import { count, measure, money } from '../engine/figures.js';

const figures = {
  count: count(),
  quantity: measure('quantity'),
  gross: money('gross'),
  deductions: money('deductions'),
  net: money('net'),
};

export async function view({ scope, search }) {
  return recordView('bill', { where: allOf(scope, await search?.bill()), figures, group: byDay });
}
