import { column } from '../../../../common/books/columns';
import { recordFileName } from '../../../../common/exports/fileName';
import { plural, t } from '../../i18n/translate';
import { factStrip, paragraph, sumBlock } from '../../services/pdf/blocks';
import { pdfDocument } from '../../services/pdf/document';
import { IN_PRINT, printedFacts, recordRow, totalRow } from '../../services/pdf/rows';
import { table } from '../../services/pdf/table';
import { voucherSum } from '../../utils/sums';
import { isRecorded, joinWithDots } from '../../utils/text';

const FACTS = ['payee', 'payee_pan', 'voucher_no', 'date', 'mode'].map((field) => column(field));

// The truck owner reads this, and the customer, rate or freight would give away the company's margin.
const TRIP_FIELDS = ['date', 'reg_no', 'challan_no', 'destination', 'net_wt'];

function tripsBlock({ trips, trip_totals: totals }) {
  if (trips.length === 0) return paragraph(t('voucher.noTrips'), { isMuted: true });
  // An advance is why the gross is less than the hire. With no hire, it would explain nothing.
  const amounts = isRecorded('hire', totals) ? ['hire', 'advance'] : [];
  const columns = [...TRIP_FIELDS, ...amounts].map((field) => column(field));
  const rows = trips.map((trip) => recordRow(columns, trip));
  return table(columns, [...rows, totalRow(columns, plural('count.trips', totals.count), totals)]);
}

export function advicePdf(voucher, { company, fetchedAt }) {
  return pdfDocument({
    company,
    fetchedAt,
    title: t('pdf.advice'),
    subject: joinWithDots(voucher.voucher_no, voucher.payee),
    fileName: recordFileName(voucher.voucher_no),
    blocks: [
      factStrip(printedFacts(FACTS, voucher)),
      tripsBlock(voucher),
      sumBlock(voucherSum(voucher, IN_PRINT), voucher.net),
    ],
  });
}
