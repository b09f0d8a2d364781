import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/layout/AppText';
import Callout from '../../../components/states/Callout';
import { useOpen } from '../../../hooks/useOpen';
import { periodParamsIn } from '../../../hooks/usePeriod';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { t } from '../../../i18n/translate';
import { isWholePayee, payeeLink } from '../../vouchers/links';
import Report, { loneGroupOf } from '../Report';
import { ownerLine, unlinkedText, unpaidCard, unpaidTripRow } from './unpaidRows';

/** The trips that no voucher has paid, by owner. */
export default function UnpaidTripsReport({ children, ...props }) {
  const { report } = props;
  const open = useOpen();
  const [routeParams] = useRouteParams();
  const loneOwner = loneGroupOf(report);
  const loneUnlinked = loneOwner && unlinkedText(loneOwner.totals);

  const pageOf = (owner) => payeeLink(owner, periodParamsIn(routeParams));
  const pageButton = (owner) => ({
    icon: 'user',
    label: t('payee.openFor', { payee: owner.label }),
    onPress: open(pageOf(owner)),
  });

  function heading(owner) {
    const { figure, details } = ownerLine(owner.totals);
    const lines = [...details, unlinkedText(owner.totals)];
    return { figure, note: lines.filter(Boolean).join('\n'), actions: [pageButton(owner)] };
  }

  const groupRow = (owner) => ({
    ...ownerLine(owner.totals),
    note: unlinkedText(owner.totals),
    noteTone: 'amber',
    ...(isWholePayee(owner, report) && { opens: pageOf(owner) }),
  });

  return (
    <Report
      card={unpaidCard}
      heading={heading}
      groupRow={groupRow}
      row={unpaidTripRow}
      showsSort={false}
      actions={loneOwner && <IconButton {...pageButton(loneOwner)} />}
      allClear={t('owners.allPaid')}
      footer={<AppText variant="small">{`${t('export.note.unpaid-trips')} ${t('owners.howKnown')}`}</AppText>}
      {...props}
    >
      {children}
      {Boolean(loneUnlinked) && <Callout message={`${loneUnlinked}. ${t('payee.unlinkedHint')}`} />}
    </Report>
  );
}
