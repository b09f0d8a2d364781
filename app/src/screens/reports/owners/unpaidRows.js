import { knowsNoHire } from '../../../../../common/exports/rows';
import { formatNumber } from '../../../../../common/format';
import { plural, t } from '../../../i18n/translate';
import {
  factsOf,
  fieldText,
  isRecorded,
  joinWithDots,
  labelled,
  labelledUnlessZero,
  unlessZero,
} from '../../../utils/text';

// "₹0 to pay" would tell an owner that nothing is due, so a zero is always put in words.

function toPayText(figures, lacksHire) {
  if (isRecorded('to_pay', figures)) return fieldText('to_pay', figures);
  return t(lacksHire ? 'owners.amountUnknown' : 'owners.paidInAdvance');
}

const hireAndAdvance = (figures) =>
  joinWithDots(labelledUnlessZero('hire', figures), labelledUnlessZero('advance', figures));

function tripCountText(totals) {
  const trips = plural('count.trips', totals.trips);
  if (knowsNoHire(totals)) return joinWithDots(trips, unlessZero('net_wt', totals));
  const count = formatNumber(totals.trips_without_hire);
  return totals.trips_without_hire > 0 ? t('owners.someWithoutHire', { trips, count }) : trips;
}

/** Goes wherever an owner's amount to pay does, so that nobody pays twice. */
export const unlinkedText = (totals) =>
  isRecorded('paid_unlinked', totals) &&
  t('owners.paidUnlinked', { amount: fieldText('paid_unlinked', totals) });

/** The totals of one owner's unpaid trips, as a row. */
export const ownerLine = (totals) => ({
  figure: toPayText(totals, totals.trips_without_hire > 0),
  details: [joinWithDots(tripCountText(totals), hireAndAdvance(totals))],
});

/** What an owner knows a trip by. */
export const tripInBrief = (trip) =>
  joinWithDots(fieldText('date', trip), labelled('challan_no', trip), unlessZero('net_wt', trip));

export const unpaidTripRow = (trip) => ({
  figure: toPayText(trip, trip.to_pay === null),
  note: '',
  details: [tripInBrief(trip), hireAndAdvance(trip)],
});

export function unpaidCard(totals) {
  const recorded = (...fields) =>
    factsOf(
      fields.filter((field) => isRecorded(field, totals)),
      totals,
    );
  if (!isRecorded('to_pay', totals)) {
    return {
      lead: { label: t('owners.notYetPaid'), value: plural('count.trips', totals.trips) },
      figures: recorded('net_wt', 'hire', 'advance'),
      more: [],
    };
  }
  const withoutHire = totals.trips_without_hire;
  return {
    figures: recorded('hire', 'advance'),
    more: recorded('net_wt'),
    note: withoutHire > 0 && plural('owners.leavesOut', withoutHire),
  };
}
