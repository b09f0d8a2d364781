import Chips from '../../components/controls/Chips';
import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';

const PERIODS = ['month', 'quarter'];

/** The route parameters of each view: `by` for a summary, and `view` for a report on truck owners. */
const VIEWS = {
  list: {},
  payees: { by: 'payee' },
  periods: { by: 'month' },
  toPay: { view: 'unpaid-trips' },
  diesel: { view: 'diesel-recovery' },
};

/** The name in VIEWS of the view that a route asks for. */
export function viewOf({ by, view }) {
  const owners = ['toPay', 'diesel'].find((name) => VIEWS[name].view === view);
  if (owners) return owners;
  if (by === 'payee') return 'payees';
  return PERIODS.includes(by) ? 'periods' : 'list';
}

/** The route parameters of the views that are one tap from all payees' vouchers. */
export const otherViewsOf = (params) =>
  params.payee ? [] : Object.values(VIEWS).filter((view) => view !== VIEWS[viewOf(params)]);

/** The chips that choose a view. One payee's vouchers have only the list and its periods. */
export default function VoucherViews() {
  const [params, setParams] = useRouteParams();
  const view = viewOf(params);
  const names = params.payee ? ['list', 'periods'] : Object.keys(VIEWS);
  // Each view sorts by figures of its own.
  const show = (name) => name !== view && setParams({ by: '', view: '', sort: '', ...VIEWS[name] });
  return (
    <>
      <Chips
        label={t('voucher.view')}
        options={optionsOf('voucher.view', names)}
        value={view}
        onChange={show}
      />
      {view === 'periods' && (
        <Chips
          label={t('voucher.view.periods')}
          options={optionsOf('voucher.by', PERIODS)}
          value={params.by}
          onChange={(by) => setParams({ by })}
        />
      )}
    </>
  );
}
