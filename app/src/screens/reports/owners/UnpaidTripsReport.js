import AppText from '../../../components/layout/AppText';
import { t } from '../../../i18n/translate';
import { joinWithDots } from '../../../utils/text';
import Report from '../Report';
import { ownerLine, unlinkedText, unpaidCard, unpaidTripRow } from './unpaidRows';

function ownerHeading({ totals }) {
  const { figure, details, note } = ownerLine(totals);
  return { figure, note: [joinWithDots(...details, note), unlinkedText(totals)].filter(Boolean).join('\n') };
}

/** The trips that no voucher has paid, by owner. */
export default function UnpaidTripsReport(props) {
  return (
    <Report
      card={unpaidCard}
      heading={ownerHeading}
      row={unpaidTripRow}
      allClear={t('owners.allPaid')}
      footer={<AppText variant="small">{`${t('export.note.unpaid-trips')} ${t('owners.howKnown')}`}</AppText>}
      {...props}
    />
  );
}
