import { count, money } from '../engine/figures.js';
import { byDay, byMonth } from './groupings.js';
import { tripSummary } from './tripSummary.js';

export default tripSummary({
  figures: { trips: count(), freight: money('freight') },
  group: byMonth,
  line: () => byDay,
  searched: 'trip',
});
