import { HAULAGE } from './figures.js';
import { byTruck } from './groupings.js';
import { byHighestFreight, tripSummary } from './tripSummary.js';

export default tripSummary({
  figures: HAULAGE,
  line: () => byHighestFreight(byTruck),
  searched: 'truck',
});
