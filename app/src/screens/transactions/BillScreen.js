import { column, formatField } from '../../../../common/books/columns';
import Card from '../../components/layout/Card';
import DetailScreen from '../../components/layout/DetailScreen';
import Facts from '../../components/layout/Facts';
import { t } from '../../i18n/translate';
import { billSum } from '../../utils/sums';
import { joinWithDots, factsOf, labelled } from '../../utils/text';
import { totalsCard } from '../../utils/totals';
import { atRate, linkedRow } from './rows';

const headline = totalsCard({
  lead: column('net', { title: t('sum.netAmount') }),
  figures: ['party_name', 'date'],
});

const billedTripRow = (trip) => ({
  ...linkedRow('trip', trip),
  title: joinWithDots(trip.reg_no, trip.destination),
  figure: formatField('amount', trip),
  details: [joinWithDots(formatField('date', trip), labelled('challan_no', trip)), atRate('quantity', trip)],
});

const sections = ({ trips, trip_totals: totals }) => [
  {
    key: 'trips',
    heading: { label: t('bill.trips', { count: totals.count }), figure: formatField('amount', totals) },
    rows: trips.length ? trips.map(billedTripRow) : [{ key: 'none', title: t('bill.noTrips'), quiet: true }],
  },
];

export default function BillScreen({ route }) {
  return (
    <DetailScreen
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
    </DetailScreen>
  );
}
