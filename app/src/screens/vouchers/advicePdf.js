import { column } from '../../../../common/books/columns';
import { safeFileName } from '../../../../common/format';
import { plural, t } from '../../i18n/translate';
import { voucherSum } from '../../utils/sums';
import { joinWithDots, factsOf } from '../../utils/text';
import { markup } from '../../services/pdf/markup';
import { dataRow, factStrip, ON_PAPER, paper, sumBlock, table, totalRow } from '../../services/pdf/page';

// The truck owner reads this, and the customer, rate or freight would give away the company's margin.
const COLUMNS = ['date', 'reg_no', 'challan_no', 'destination', 'net_wt'].map((field) => column(field));

export function advicePdf(voucher, details) {
  const { trips, trip_totals: totals } = voucher;
  const rows = [
    trips.map((trip) => dataRow(COLUMNS, trip)),
    totalRow(COLUMNS, plural('count.trips', totals.count), totals),
  ];
  return paper({
    ...details,
    title: t('paper.advice'),
    fileName: safeFileName(voucher.voucher_no, 'pdf'),
    content: [
      factStrip(factsOf(['payee', 'voucher_no', 'date', 'mode'], voucher)),
      trips.length
        ? table(joinWithDots(details.company.name, voucher.payee, voucher.voucher_no), COLUMNS, rows)
        : markup`<p class="muted">${t('voucher.noTrips')}</p>`,
      sumBlock(voucherSum(voucher, ON_PAPER), voucher.net),
    ],
  });
}
