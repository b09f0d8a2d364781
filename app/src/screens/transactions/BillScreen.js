import Card from '../../components/layout/Card';
import Facts from '../../components/layout/Facts';
import { linkedRow, tripTitle } from '../../components/records/recordHeads';
import { t } from '../../i18n/translate';
import { billSum } from '../../utils/sums';
import { factOf, factsOf, fieldText, isRecorded, joinWithDots, labelled } from '../../utils/text';
import RecordScreen from '../records/RecordScreen';
import { atRate } from '../records/rows';

const headline = (bill) => ({
  lead: { ...factOf('net', bill), label: t('sum.netAmount') },
  figures: factsOf(['party_name', 'date'], bill),
});

const billedTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: tripTitle(trip),
  figure: fieldText('amount', trip),
  details: [joinWithDots(fieldText('date', trip), labelled('challan_no', trip))],
  note: atRate('quantity', trip),
});

const sections = ({ trips, trip_totals: totals }) => [
  {
    key: 'trips',
    heading: {
      label: t('bill.trips', { count: totals.count }),
      figure: trips.length > 0 && fieldText('amount', totals),
    },
    rows: trips.length ? trips.map(billedTripRow) : [{ key: 'none', title: t('bill.noTrips'), quiet: true }],
  },
];

const recordedFacts = (bill) =>
  factsOf(
    ['quantity', 'rate'].filter((field) => isRecorded(field, bill)),
    bill,
  );

export default function BillScreen({ route }) {
  return (
    <RecordScreen
      type="bill"
      id={route.params.id}
      number={(bill) => bill.bill_no}
      headline={headline}
      sections={sections}
    >
      {(bill) => (
        <Card title={t('sum.title')}>
          <Facts facts={[...recordedFacts(bill), ...billSum(bill)]} />
        </Card>
      )}
    </RecordScreen>
  );
}
