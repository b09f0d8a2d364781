import Card from '../../components/layout/Card';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import { t } from '../../i18n/translate';
import { billSum } from '../../utils/sums';
import { factOf, factsOf, fieldText, joinWithDots, labelled } from '../../utils/text';
import { atRate, linkedRow } from '../records/rows';

const headline = (bill) => ({
  lead: { ...factOf('net', bill), label: t('sum.netAmount') },
  figures: factsOf(['party_name', 'date'], bill),
});

const billedTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: fieldText('amount', trip),
  details: [joinWithDots(fieldText('date', trip), labelled('challan_no', trip)), atRate('quantity', trip)],
});

const sections = ({ trips, trip_totals: totals }) => [
  {
    key: 'trips',
    heading: { label: t('bill.trips', { count: totals.count }), figure: fieldText('amount', totals) },
    rows: trips.length ? trips.map(billedTripRow) : [{ key: 'none', title: t('bill.noTrips'), quiet: true }],
  },
];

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
          <Facts facts={[...factsOf(['quantity', 'rate'], bill), ...billSum(bill)]} />
        </Card>
      )}
    </RecordScreen>
  );
}
