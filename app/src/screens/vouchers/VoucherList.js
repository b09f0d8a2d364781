import ListScreen from '../../components/lists/ListScreen';
import { useListing } from '../../hooks/useListing';
import { periodParamsIn } from '../../hooks/usePeriod';
import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { voucherRow } from '../records/rows';
import DieselRecoveryReport from '../reports/owners/DieselRecoveryReport';
import UnpaidTripsReport from '../reports/owners/UnpaidTripsReport';
import { summaryRow, voucherCard } from './layouts';
import { isWholePayee, payeeLink } from './links';
import VoucherViews, { otherViewsOf, viewOf } from './VoucherViews';

function Vouchers({ report: list, ...screen }) {
  const [{ label }] = useRouteParams();
  const { by, ...params } = list.params;

  function linkOf(line) {
    const behind = (narrowing) => ['vouchers', { ...params, sort: '', match: '', ...narrowing }];
    if (by !== 'payee') return behind({ from: line.from, to: line.to, label });
    if (isWholePayee(line, list)) return payeeLink(line, list.period.range);
    return behind({ payee: line.key, label: line.label });
  }

  const toRow = by ? (line) => summaryRow(line, linkOf(line)) : voucherRow;
  return (
    <ListScreen
      listing={list}
      card={voucherCard}
      hint={t('search.vouchers')}
      sections={({ items }) => [{ key: 'vouchers', rows: items, toRow }]}
      {...screen}
    />
  );
}

const SCREENS = {
  list: { name: 'vouchers', Component: Vouchers },
  payees: { name: 'vouchers/summary', Component: Vouchers },
  periods: { name: 'vouchers/summary', Component: Vouchers },
  toPay: { name: 'unpaid-trips', Component: UnpaidTripsReport },
  diesel: { name: 'diesel-recovery', Component: DieselRecoveryReport },
};

/** Vouchers as a list or a summary, and beside them what is still to settle with truck owners. */
export default function VoucherList({ switcher, title, leadsTo = [] }) {
  const [params] = useRouteParams();
  const { name, Component } = SCREENS[viewOf(params)];
  const listing = useListing(name);
  const otherViews = otherViewsOf(params).map((view) => [
    'list',
    { name: SCREENS[viewOf(view)].name, by: view.by, ...periodParamsIn(params) },
  ]);
  return (
    <Component report={listing} title={title} switcher={switcher} leadsTo={[...otherViews, ...leadsTo]}>
      <VoucherViews />
    </Component>
  );
}
