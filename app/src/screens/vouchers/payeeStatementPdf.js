import { column, formatField } from '../../../../common/books/columns';
import { describedFileName } from '../../../../common/exports/fileName';
import {
  formatDate,
  formatMoney,
  formatRange,
  isNegative,
  isZero,
  unsigned,
} from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { factStrip, paragraph, subheading } from '../../services/pdf/blocks';
import { pdfDocument } from '../../services/pdf/document';
import {
  belongingTo,
  betweenBalances,
  factsInLine,
  IN_PRINT,
  noteRow,
  printedFacts,
  recordRow,
  totalRow,
  unlessZero,
} from '../../services/pdf/rows';
import { table } from '../../services/pdf/table';
import { shortRangeText } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { leftOutText } from '../reports/owners/unpaidRows';

// The truck owner reads this, and the customer, rate or freight would give away the company's margin.

const columnsOf = (...fields) => fields.map((field) => column(field));

const VOUCHER_AMOUNTS = ['gross', 'tds', 'tds_percent', 'diesel_deduction', 'difference', 'net'];
const VOUCHER_COLUMNS = columnsOf('date', 'voucher_no', 'mode', ...VOUCHER_AMOUNTS);
const DIESEL_COLUMNS = columnsOf(
  'date',
  'type',
  'reference',
  'pump',
  'litres',
  'given',
  'deducted',
  'signed_balance',
);
const UNPAID_COLUMNS = columnsOf(
  'date',
  'reg_no',
  'challan_no',
  'destination',
  'net_wt',
  'hire',
  'advance',
  'to_pay',
);

function paidTripRow(trip) {
  const label = joinWithDots(
    formatField('date', trip),
    trip.reg_no,
    factsInLine(columnsOf('challan_no'), trip),
    trip.destination,
    !isZero(trip.net_wt) && formatField('net_wt', trip),
    factsInLine(unlessZero(columnsOf('hire', 'advance'), trip), trip),
  );
  return { label, style: 'detail' };
}

function voucherBlocks({ vouchers, totals }) {
  if (vouchers.length === 0) return [paragraph(t('statement.noVouchers'), { isMuted: true })];
  const rows = vouchers.flatMap((voucher) => [
    { ...recordRow(VOUCHER_COLUMNS, voucher), isBold: true },
    ...belongingTo(t('statement.voucher', { number: voucher.voucher_no }), voucher.trips.map(paidTripRow)),
  ]);
  rows.push(totalRow(VOUCHER_COLUMNS, t('export.total'), totals));
  return [subheading(t('statement.vouchers')), table(VOUCHER_COLUMNS, rows)];
}

function dieselBlocks({ diesel, diesel_entries: entries, from, to }) {
  if (entries.length === 0 && isZero(diesel.opening)) return [];
  // A voucher has no litres.
  const rows = entries.map((entry) => recordRow(DIESEL_COLUMNS, { litres: null, ...entry }));
  return [
    subheading(t('statement.diesel')),
    table(DIESEL_COLUMNS, betweenBalances(DIESEL_COLUMNS, rows, diesel, { from, to })),
  ];
}

function unpaidBlocks({ unpaid, unpaid_trips: trips, unlinked_range: unlinkedRange }) {
  if (trips.length === 0) return [];
  const rows = trips.map((trip) => recordRow(UNPAID_COLUMNS, trip));
  rows.push(totalRow(UNPAID_COLUMNS, plural('count.trips', unpaid.trips), unpaid));
  if (!isZero(unpaid.paid_unlinked)) {
    // Those vouchers may be outside the statement's period.
    const amounts = joinWithDots(
      factsInLine(columnsOf('paid_unlinked'), unpaid),
      t('payee.unlinkedGross', { dates: shortRangeText(unlinkedRange) }),
    );
    rows.push(noteRow(t('pdf.notDeducted', { amounts })));
  }
  const notes = [
    unpaid.trips_without_hire < unpaid.trips && t('export.note.unpaid-trips'),
    leftOutText(unpaid),
  ];
  rows.push(...notes.filter(Boolean).map(noteRow));
  return [subheading(t('statement.unpaid')), table(UNPAID_COLUMNS, rows)];
}

/** The balance has its date, since the amount to pay beside it is today's. */
function dieselFacts({ diesel: { closing }, to }) {
  if (isZero(closing)) return [];
  const label = t(isNegative(closing) ? 'statement.dieselOver' : 'statement.dieselLeft', {
    date: formatDate(to),
  });
  return [{ label, value: formatMoney(unsigned(closing), IN_PRINT) }];
}

export function payeeStatementPdf(statement, { company, fetchedAt }) {
  const { key, name: payee, from, to, pan, totals, unpaid } = statement;
  const title = t('statement.title');

  const period = formatRange({ from, to });
  const paid = printedFacts(columnsOf('voucher_count', 'gross', 'tds', 'diesel_deduction', 'net'), totals);
  const unsettled = [
    ...dieselFacts(statement),
    ...printedFacts(unlessZero(columnsOf('to_pay', 'trips_without_hire', 'paid_unlinked'), unpaid), unpaid),
  ];

  return pdfDocument({
    company,
    fetchedAt,
    title,
    subject: joinWithDots(payee, period),
    fileName: describedFileName(
      { company, title, subject: payee, dates: { from, to }, params: { key } },
      'pdf',
    ),
    blocks: [
      factStrip([
        ...printedFacts(columnsOf('payee', 'pan'), {
          payee,
          pan: statement.pan_missing ? t('export.noPan') : pan,
        }),
        { label: t('export.period'), value: period },
      ]),
      factStrip(paid),
      factStrip(unsettled),
      ...voucherBlocks(statement),
      ...dieselBlocks(statement),
      ...unpaidBlocks(statement),
    ],
  });
}
