import { EARLIEST_LIKELY_DATE } from '../../../../common/books/checks';
import { column, formatField } from '../../../../common/books/columns';
import { formatDate, formatMoney, formatValue, isNegative, unsigned } from '../../../../common/format';
import { longestRangeEnding, presetRanges } from '../../../../common/ranges';
import { recordHead } from '../../components/records/recordHeads';
import { plural, t } from '../../i18n/translate';
import { factsOf, joinWithDots, labelled } from '../../utils/text';
import { fuelFacts } from '../records/rows';

const numbered = (type, number) => `${t(`finding.type.${type}`)} ${number}`.trim();

/** What each type of record is called, so that it can be found in the books. */
const NAMES = {
  trip: (trip) => labelled('challan_no', trip) || labelled('slip_no', trip) || t('finding.type.trip'),
  bill: (bill) => numbered('bill', bill.bill_no),
  invoice: (invoice) => numbered('invoice', invoice.invoice_no),
  voucher: (voucher) => numbered('voucher', voucher.voucher_no),
  fuel: () => t('finding.type.fuel'),
  receipt: () => t('finding.type.receipt'),
};

// These two have no screen, so their rows open in place.
const HEADS_WITH_FACTS = {
  fuel: (entry) => ({
    title: joinWithDots(entry.reg_no, entry.pump),
    figure: formatMoney(entry.amount),
    facts: fuelFacts(entry),
  }),
  receipt: (receipt) => ({
    title: receipt.party_name,
    figure: formatMoney(receipt.amount),
    facts: factsOf(['date', 'party_name', 'invoice_no', 'amount', 'mode'], receipt),
  }),
};

function recordRow(record) {
  const { type } = record;
  return {
    ...(type in HEADS_WITH_FACTS ? HEADS_WITH_FACTS[type](record) : recordHead(type, record)),
    // A finding asks to be opened, so it keeps its arrow.
    isRecord: false,
    details: [joinWithDots(NAMES[type](record), formatDate(record.date))],
  };
}

function mismatchInBrief({ field, expected, difference }) {
  if (field === 'igst') return t('finding.twoKindsOfGst');
  if (field === 'gross') return t('finding.tripsMake', { amount: formatMoney(expected) });
  if (field === 'taxable') return t('finding.linesMake', { amount: formatMoney(expected) });
  const { kind, titleKey } = column(field);
  return t(isNegative(difference) ? 'finding.under' : 'finding.over', {
    field: t(titleKey),
    difference: formatValue(kind, unsigned(difference)),
  });
}

function billLinkInBrief({ bill, listed_on: listedOn }) {
  const bills = listedOn.map((each) => formatField('bill_no', each)).join(', ');
  return joinWithDots(
    bill ? t('finding.markedBilled', { bill: bill.bill_no }) : t('finding.markedUnbilled'),
    listedOn.length > 0 ? t('finding.listedOn', { bills }) : t('finding.listedOnNone'),
  );
}

/** What looks wrong with the record that each check has found. */
const PROBLEMS = {
  does_not_add_up: ({ mismatches }) => joinWithDots(...mismatches.map(mismatchInBrief)),
  repeated_voucher: ({ trips_paid: trips }) =>
    trips === 0 ? t('finding.paysNoTrip') : plural('finding.paysTrips', trips),
  repeated_trip: ({ copies }) => t('finding.copies', { count: copies }),
  large_cash: ({ day_total: total }) => t('finding.cashThatDay', { amount: formatMoney(total) }),
  bill_link: billLinkInBrief,
  odd_date: ({ date }) => t(date < EARLIEST_LIKELY_DATE ? 'finding.tooEarly' : 'finding.inFuture'),
};

/** It opens the truck's trips, or else its diesel, up to the year in which it was last used. */
function twinTruckRow({ id, reg_no: title, twins, trips, last_used: lastUsed }, company) {
  const row = { title, details: [t('finding.alsoWritten', { others: twins.join(', ') })] };
  if (!lastUsed) return { ...row, note: t('finding.neverUsed') };
  const params = {
    truck: id,
    ...longestRangeEnding(presetRanges(lastUsed, company.fy_start_month).thisYear),
  };
  if (trips === 0)
    return { ...row, note: t('finding.dieselOnly'), opens: ['report', { name: 'diesel', ...params }] };
  return { ...row, note: plural('attention.trips', trips), opens: ['list', { name: 'trips', ...params }] };
}

const partyRow = (party, thisYear) => ({
  title: party.name,
  figure: formatMoney(party.difference),
  details: [
    t('finding.paidAndReceived', { paid: formatMoney(party.paid), received: formatMoney(party.received) }),
  ],
  opens: ['report', { name: 'account', drill: party.id, label: party.name, ...thisYear }],
});

/** The row for one finding of a `check`. A party has no date, and opens its ledger for `thisYear`. */
export function findingRow(check, finding, { company, thisYear }) {
  const key = finding.id;
  if (finding.type === 'truck') return { key, ...twinTruckRow(finding, company) };
  if (finding.type === 'party') return { key, ...partyRow(finding, thisYear) };
  return { key, ...recordRow(finding), note: PROBLEMS[check](finding), noteTone: 'amber' };
}
