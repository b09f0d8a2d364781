import { formatMoney } from '../../../../common/format';
import Card from '../../components/layout/Card';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import SplitBar from '../../components/layout/SplitBar';
import { t } from '../../i18n/translate';
import { advicePdf } from './advicePdf';
import { palette } from '../../theme/palette';
import { voucherSum } from '../../utils/sums';
import { factsOf, fieldText, joinWithDots, labelled, nameOrBlank } from '../../utils/text';
import { linkedRow } from '../records/rows';

const PART_COLOURS = { net: palette.green, tds: palette.dark, diesel_deduction: palette.accent };

const headline = (voucher) => ({
  lead: {
    label: t('voucher.paidTo', { payee: nameOrBlank(voucher.payee) }),
    value: formatMoney(voucher.net),
  },
  figures: factsOf(['date', 'mode'], voucher),
});

const paidTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: fieldText('freight', trip),
  details: [fieldText('date', trip), joinWithDots(labelled('challan_no', trip), fieldText('net_wt', trip))],
  note: labelled('advance', trip),
});

const tripTotalsRow = (totals) => ({
  key: 'totals',
  title: t('voucher.freight'),
  figure: fieldText('freight', totals),
  note: t('voucher.advances', { amount: fieldText('advance', totals) }),
  details: [t('voucher.information')],
});

const sections = ({ trips, trip_totals: totals }) => [
  {
    key: 'trips',
    heading: {
      label: t('voucher.trips', { count: totals.count }),
      figure: trips.length ? fieldText('net_wt', totals) : '',
    },
    rows: trips.length
      ? [...trips.map(paidTripRow), tripTotalsRow(totals)]
      : [{ key: 'none', title: t('voucher.noTrips'), quiet: true }],
  },
];

export default function VoucherScreen({ route }) {
  return (
    <RecordScreen
      type="voucher"
      id={route.params.id}
      number={(voucher) => voucher.voucher_no}
      headline={headline}
      sections={sections}
      buildPdf={advicePdf}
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
    </RecordScreen>
  );
}
