import Card from '../../components/layout/Card';
import DetailScreen from '../../components/layout/DetailScreen';
import Facts from '../../components/layout/Facts';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { factsOf } from '../../utils/text';
import { totalsCard } from '../../utils/totals';
import { recordLink } from './rows';

const headline = totalsCard({ lead: 'freight', figures: ['date', 'reg_no', 'advance'] });

export default function TripScreen({ route }) {
  const open = useOpen();
  const link = (trip, type) => ({
    label: t(`trip.${type}`),
    value: trip[type] ? trip[type][`${type}_no`] || t('trip.open') : t(`trip.no.${type}`),
    onPress: open(trip[type] && recordLink(type, trip[type].id)),
  });
  return (
    <DetailScreen type="trip" id={route.params.id} number={(trip) => trip.challan_no} headline={headline}>
      {(trip) => (
        <>
          <Card>
            <Facts facts={[link(trip, 'bill'), link(trip, 'voucher')]} />
          </Card>
          <Card>
            <Facts
              facts={factsOf(
                ['party_name', 'destination', 'material', 'driver_name', 'challan_no', 'slip_no'],
                trip,
              )}
            />
          </Card>
          <Card>
            <Facts facts={factsOf(['gross_wt', 'tare_wt', 'net_wt', 'rate', 'freight'], trip)} />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
