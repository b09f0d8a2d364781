import { column, formatField } from '../../../../common/books/columns';
import { formatMoney } from '../../../../common/format';
import Card from '../../components/layout/Card';
import DetailScreen from '../../components/layout/DetailScreen';
import Facts from '../../components/layout/Facts';
import SplitBar from '../../components/layout/SplitBar';
import { t } from '../../i18n/translate';
import { advicePdf } from './advicePdf';
import { palette } from '../../theme/palette';
import { voucherSum } from '../../utils/sums';
import { joinWithDots, factsOf, labelled } from '../../utils/text';
import { linkedRow } from '../transactions/rows';

const PART_COLOURS = { net: palette.green, tds: palette.dark, diesel_deduction: palette.accent };

const headline = (voucher) => ({
  lead: {
    label: t('voucher.paidTo', { payee: voucher.payee.trim() || t('row.blank') }),
    value: formatMoney(voucher.net),
  },
  figures: factsOf(['date', 'mode'], voucher),
});

const paidTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: formatField('freight', trip),
  details: [
    formatField('date', trip),
    joinWithDots(labelled('challan_no', trip), formatField('net_wt', trip)),
  ],
  note: labelled('advance', trip),
});

const tripTotalsRow = (totals) => ({
  key: 'totals',
  title: t('voucher.freight'),
  figure: formatField('freight', totals),
  note: labelled(column('advance', { title: t('voucher.advances') }), totals),
  details: [t('voucher.information')],
});

const sections = ({ trips, trip_totals: totals }) => [
  {
    key: 'trips',
    heading: {
      label: t('voucher.trips', { count: totals.count }),
      figure: trips.length ? formatField('net_wt', totals) : '',
    },
    rows: trips.length
      ? [...trips.map(paidTripRow), tripTotalsRow(totals)]
      : [{ key: 'none', title: t('voucher.noTrips'), quiet: true }],
  },
];

export default function VoucherScreen({ route }) {
  return (
    <DetailScreen
      type="voucher"
      id={route.params.id}
      number={(voucher) => voucher.voucher_no}
      headline={headline}
      sections={sections}
      paper={advicePdf}
      shareLabel={t('voucher.shareAdvice')}
    >
      {(voucher) => (
        <Card title={t('sum.title')}>
          <SplitBar
            parts={Object.entries(PART_COLOURS).map(([field, colour]) => ({
              amount: voucher[field],
              colour,
            }))}
          />
          <Facts facts={voucherSum(voucher).map((line) => ({ ...line, colour: PART_COLOURS[line.field] }))} />
        </Card>
      )}
    </DetailScreen>
  );
}
