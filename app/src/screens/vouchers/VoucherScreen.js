import { formatMoney } from '../../../../common/format';
import { monthRange } from '../../../../common/ranges';
import { foldText } from '../../../../common/text';
import RowCard from '../../components/lists/RowCard';
import Card from '../../components/layout/Card';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import SplitBar from '../../components/layout/SplitBar';
import { t } from '../../i18n/translate';
import { advicePdf } from './advicePdf';
import { palette } from '../../theme/palette';
import { voucherSum } from '../../utils/sums';
import { factsOf, fieldText, joinWithDots, labelled } from '../../utils/text';
import { linkedRow } from '../records/rows';
import { hireAndAdvance } from '../reports/owners/unpaidRows';
import { payeeLink } from './links';

const PART_COLOURS = { net: palette.green, tds: palette.dark, diesel_deduction: palette.accent };

const headline = (voucher) => ({
  lead: { label: t('sum.netPaid'), value: formatMoney(voucher.net) },
  figures: factsOf(['date', 'mode'], voucher),
});

function payeeRow({ payee, payee_key: key, date, ...voucher }) {
  const row = { key, title: payee, details: [labelled('payee_pan', voucher)] };
  if (!foldText(payee)) return row;
  return { ...row, note: t('payee.open'), opens: payeeLink({ key, label: payee }, monthRange(date)) };
}

const paidTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: fieldText('freight', trip),
  details: [fieldText('date', trip), joinWithDots(labelled('challan_no', trip), fieldText('net_wt', trip))],
  note: hireAndAdvance(trip),
});

const tripTotalsRow = (totals) => ({
  key: 'totals',
  title: t('voucher.freight'),
  figure: fieldText('freight', totals),
  note: hireAndAdvance(totals),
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
        <>
          <RowCard rows={[payeeRow(voucher)]} />
          <Card title={t('sum.title')}>
            <SplitBar
              parts={Object.entries(PART_COLOURS).map(([field, colour]) => ({
                amount: voucher[field],
                colour,
              }))}
            />
            <Facts
              facts={voucherSum(voucher).map((line) => ({ ...line, colour: PART_COLOURS[line.field] }))}
            />
          </Card>
        </>
      )}
    </RecordScreen>
  );
}
