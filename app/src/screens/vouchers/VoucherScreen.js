import { formatMoney } from '../../../../common/format';
import { monthRange } from '../../../../common/ranges';
import { foldText } from '../../../../common/text';
import RowCard from '../../components/lists/RowCard';
import Card from '../../components/layout/Card';
import { linkedRow, tripTitle } from '../../components/records/recordHeads';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import SplitBar from '../../components/layout/SplitBar';
import { t } from '../../i18n/translate';
import { advicePdf } from './advicePdf';
import { palette } from '../../theme/palette';
import { voucherSum } from '../../utils/sums';
import {
  factsOf,
  fieldText,
  isRecorded,
  joinWithDots,
  labelled,
  labelledUnlessZero,
  unlessZero,
} from '../../utils/text';

import { tripInBrief } from '../reports/owners/unpaidRows';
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

function tripRows({ trips, trip_totals: totals }) {
  if (trips.length === 0) return [{ key: 'none', title: t('voucher.noTrips'), quiet: true }];

  // A voucher pays the hire, so that is the figure where its trips have one. Otherwise it is the freight.
  const showsHire = isRecorded('hire', totals);
  const figureOf = (amounts) =>
    showsHire ? unlessZero('hire', amounts) || t('owners.amountUnknown') : fieldText('freight', amounts);
  const otherAmounts = (amounts) =>
    joinWithDots(showsHire && labelledUnlessZero('freight', amounts), labelledUnlessZero('advance', amounts));

  const tripRow = (trip) => ({
    ...linkedRow('trip', trip),
    title: tripTitle(trip),
    figure: figureOf(trip),
    details: [tripInBrief(trip), otherAmounts(trip)],
  });
  const totalsRow = {
    key: 'totals',
    title: t(showsHire ? 'voucher.hire' : 'voucher.freight'),
    figure: figureOf(totals),
    details: [joinWithDots(!showsHire && t('voucher.information'), otherAmounts(totals))],
  };
  return [...trips.map(tripRow), totalsRow];
}

function sections(voucher) {
  const totals = voucher.trip_totals;
  const label = t(isRecorded('hire', totals) ? 'voucher.tripsWithHire' : 'voucher.trips', {
    count: totals.count,
  });
  return [
    { key: 'trips', heading: { label, figure: unlessZero('net_wt', totals) }, rows: tripRows(voucher) },
  ];
}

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
