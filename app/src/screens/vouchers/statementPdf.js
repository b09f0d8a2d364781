import { column, formatField } from '../../../../common/books/columns';
import { describedFileName } from '../../../../common/exports/fileName';
import { formatRange, isZero } from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { factStrip, paragraph, subheading } from '../../services/pdf/blocks';
import { pdfDocument } from '../../services/pdf/document';
import {
  belongingTo,
  betweenBalances,
  factsInLine,
  noteRow,
  printedFacts,
  recordRow,
  totalRow,
  unlessZero,
} from '../../services/pdf/rows';
import { table } from '../../services/pdf/table';
import { joinWithDots } from '../../utils/text';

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

function unpaidBlocks({ unpaid, unpaid_trips: trips }) {
  if (trips.length === 0) return [];
  const rows = trips.map((trip) => recordRow(UNPAID_COLUMNS, trip));
  rows.push(totalRow(UNPAID_COLUMNS, plural('count.trips', unpaid.trips), unpaid));
  if (!isZero(unpaid.paid_unlinked)) {
    rows.push(noteRow(t('pdf.notDeducted', { amounts: factsInLine(columnsOf('paid_unlinked'), unpaid) })));
  }
  if (unpaid.trips_without_hire < unpaid.trips) rows.push(noteRow(t('export.note.unpaid-trips')));
  return [subheading(t('statement.unpaid')), table(UNPAID_COLUMNS, rows)];
}

export function statementPdf(statement, { company, fetchedAt }) {
  const { key, name: payee, from, to, pan, totals, diesel, unpaid } = statement;
  const title = t('statement.title');

  const period = formatRange({ from, to });
  const figures = [
    ...printedFacts(columnsOf('voucher_count', 'gross', 'tds', 'diesel_deduction', 'net'), totals),
    ...printedFacts(
      unlessZero([column('not_yet_deducted', { titleKey: 'statement.dieselLeft' })], diesel),
      diesel,
    ),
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
      factStrip(figures),
      ...voucherBlocks(statement),
      ...dieselBlocks(statement),
      ...unpaidBlocks(statement),
    ],
  });
}
