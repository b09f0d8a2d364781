import { derived, HAULAGE, highest, lowest } from '../engine/figures.js';
import { byFreeText } from './groupings.js';
import { byHighestFreight, tripSummary } from './tripSummary.js';

export default tripSummary({
  figures: {
    ...HAULAGE,
    // The wide scale keeps the quotient from being rounded before it is rounded to the paisa.
    avg_rate: derived('round(round(sum(freight), 24) / nullif(sum(net_wt), 0), 2)'),
    min_rate: lowest('rate'),
    max_rate: highest('rate'),
  },
  line: (request) => byHighestFreight(byFreeText(request, 'trips', 'destination')),
  searched: 'destination',
});
