import { HAULAGE } from '../engine/figures.js';
import { byTruck } from './groupings.js';
import { byHighestFreight, tripSummary } from './tripSummary.js';

export default tripSummary({
  figures: HAULAGE,
  line: () => byHighestFreight(byTruck),
  searched: 'truck',
});
