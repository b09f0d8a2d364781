import { column, formatField } from '../../../../../common/books/columns';
import { plural, t } from '../../../i18n/translate';
import { joinWithDots, labelled } from '../../../utils/text';
import { totalsCard } from '../../../utils/totals';
import { linkedRow, tripRow, weighment } from '../../transactions/rows';

const counts = ['trips', 'trips'];
const tripCount = (totals) => plural('count.trips', totals.trips);
const freightHeading = ({ totals }) => ({
  figure: joinWithDots(tripCount(totals), formatField('freight', totals)),
});

// This float only sizes a bar; no figure is read from it.
const shareOf = (line, totals) =>
  Math.min(1, Math.max(0, Number(line.freight) / Number(totals.freight) || 0));

const freightLine = (line, totals) => ({
  title: line.label,
  figure: formatField('freight', line),
  details: [tripCount(line)],
  note: line.net_wt && formatField('net_wt', line),
  share: shareOf(line, totals),
});

const tripsBehind = (totals) => ({ totals, row: tripRow, heading: freightHeading, search: 'trips' });

const rateSpread = (figures, options) =>
  figures.min_rate !== null &&
  t('report.rateSpread', {
    lowest: formatField('min_rate', figures, options),
    highest: formatField('max_rate', figures, options),
  });

const destinationTotals = totalsCard({
  lead: 'freight',
  counts,
  figures: ['net_wt', 'avg_rate'],
  extra: (totals, options) => ({ note: rateSpread(totals, options) }),
});

export const destination = {
  icon: 'map-pin',
  search: 'destination',
  totals: destinationTotals,
  row: (line, totals) => ({
    ...freightLine(line, totals),
    details: [tripCount(line), labelled('avg_rate', line), rateSpread(line)],
  }),
  drill: tripsBehind(destinationTotals),
};

const incomeTotals = totalsCard({ lead: column('freight', { title: t('dashboard.trip_income') }), counts });

export const tripIncome = {
  icon: 'trending-up',
  search: 'trips',
  totals: incomeTotals,
  row: freightLine,
  heading: freightHeading,
  // A day's line counts only the trips that match the search, and is its own range.
  drill: { ...tripsBehind(incomeTotals), heading: undefined, keepsSearch: true, isOneDay: true },
};

const truckTotals = totalsCard({ lead: 'freight', counts, figures: ['net_wt'] });

export const transportSummary = {
  icon: 'truck',
  search: 'truck',
  totals: truckTotals,
  row: freightLine,
  drill: tripsBehind(truckTotals),
};

export const loadingSlip = {
  icon: 'clipboard',
  search: 'trips',
  totals: totalsCard({ lead: 'net_wt', counts, figures: ['gross_wt', 'tare_wt'] }),
  row: (trip) => ({
    ...linkedRow('trip', trip),
    title: joinWithDots(trip.slip_no.trim() || t('report.noSlip'), trip.reg_no),
    figure: formatField('net_wt', trip),
    details: [
      joinWithDots(formatField('date', trip), trip.party_name),
      joinWithDots(trip.destination, trip.material, labelled('challan_no', trip)),
      weighment(trip),
    ],
  }),
};

export const pendingChallan = {
  icon: 'clock',
  search: 'trips',
  undated: true,
  allClear: t('report.allBilled'),
  totals: totalsCard({
    lead: column('freight', { title: t('report.unbilled') }),
    counts,
    figures: ['net_wt'],
  }),
  row: (trip) => {
    const row = tripRow(trip);
    // The heading already names the party.
    return { ...row, details: [formatField('date', trip), ...row.details.slice(1)] };
  },
  heading: freightHeading,
};
