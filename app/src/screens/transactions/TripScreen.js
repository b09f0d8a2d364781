import { monthRange } from '../../../../common/ranges';
import { foldText } from '../../../../common/text';
import Card from '../../components/layout/Card';
import RecordScreen from '../records/RecordScreen';
import Facts from '../../components/layout/Facts';
import { useOpen } from '../../hooks/useOpen';
import { t } from '../../i18n/translate';
import { factOf, factsOf, isRecorded } from '../../utils/text';
import { recordLink } from '../../components/records/recordHeads';
import { payeeLink } from '../vouchers/links';

const WEIGHING = ['gross_wt', 'tare_wt', 'net_wt', 'rate'];

const headline = (trip) => ({
  lead: factOf('freight', trip),
  figures: factsOf(['date', 'reg_no', 'advance'], trip),
});

/** Only a hired truck's trip has these. */
function hireFacts(trip, open) {
  const pageOf = (key, label) => open(payeeLink({ key, label }, monthRange(trip.date)));
  const isPaidToAnother = foldText(trip.payee ?? '') && trip.payee_key !== trip.owner_key;
  return [
    // A trip is on the page of whoever was paid for it.
    foldText(trip.owner ?? '') && {
      ...factOf('owner', trip),
      onPress: isPaidToAnother ? undefined : pageOf(trip.owner_key, trip.owner),
    },
    isPaidToAnother && {
      label: t('payee.paidTo'),
      value: trip.payee,
      onPress: pageOf(trip.payee_key, trip.payee),
    },
    isRecorded('hire', trip) && factOf('hire', trip),
  ].filter(Boolean);
}

export default function TripScreen({ route }) {
  const open = useOpen();
  const link = (trip, type) => ({
    label: t(`trip.${type}`),
    value: trip[type] ? trip[type][`${type}_no`] || t('trip.open') : t(`trip.no.${type}`),
    onPress: open(trip[type] && recordLink(type, trip[type].id)),
  });
  return (
    <RecordScreen type="trip" id={route.params.id} number={(trip) => trip.challan_no} headline={headline}>
      {(trip) => (
        <>
          <Card>
            <Facts facts={[link(trip, 'bill'), link(trip, 'voucher'), ...hireFacts(trip, open)]} />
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
            <Facts
              facts={factsOf([...WEIGHING.filter((field) => isRecorded(field, trip)), 'freight'], trip)}
            />
          </Card>
        </>
      )}
    </RecordScreen>
  );
}
