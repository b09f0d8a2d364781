import { knowsNoHire } from '../../../../../common/exports/rows';
import { formatMoney, formatNumber } from '../../../../../common/format';
import { fromPaise, toPaise } from '../../../../../common/paise';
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
import { unbroken } from '../../../utils/unbroken';

// "₹0 to pay" would tell an owner that nothing is due, so a zero is always put in words.

function toPayText(figures, lacksHire) {
  if (isRecorded('to_pay', figures)) return fieldText('to_pay', figures);
  return t(lacksHire ? 'owners.amountUnknown' : 'owners.paidInAdvance');
}

const hireAndAdvance = (figures) =>
  joinWithDots(...['hire', 'advance'].map((field) => unbroken(labelledUnlessZero(field, figures))));

function tripCountText(totals) {
  const trips = plural('count.trips', totals.trips);
  if (knowsNoHire(totals)) return joinWithDots(trips, unlessZero('net_wt', totals));
  const count = formatNumber(totals.trips_without_hire);
  return totals.trips_without_hire > 0 ? t('owners.someWithoutHire', { trips, count }) : trips;
}

/** Says why hire less advance is not the amount to pay, where only some trips have a hire. */
export function leftOutText(totals) {
  if (totals.trips_without_hire === 0 || knowsNoHire(totals)) return '';
  const trips = plural('owners.leavesOut', totals.trips_without_hire);
  const advance = toPaise(totals.to_pay) - toPaise(totals.hire) + toPaise(totals.advance);
  return advance === 0n
    ? trips
    : t('owners.leavesOutAdvance', { trips, amount: formatMoney(fromPaise(advance)) });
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
  return {
    figures: recorded('hire', 'advance'),
    more: recorded('net_wt'),
    note: leftOutText(totals),
  };
}
