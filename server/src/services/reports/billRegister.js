import { allOf } from '../books/request.js';
import { count, measure, money } from '../engine/figures.js';
import { byDay } from './groupings.js';
import { recordView } from './recordView.js';

const figures = {
  count: count(),
  quantity: measure('quantity'),
  gross: money('gross'),
  deductions: money('deductions'),
  net: money('net'),
};

export default {
  sources: ['bills'],
  figures,
  view: async ({ scope, search }) =>
    recordView('bill', { where: allOf(scope, await search?.bill()), figures, group: byDay }),
};
