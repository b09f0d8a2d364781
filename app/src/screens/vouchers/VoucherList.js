import Chips from '../../components/controls/Chips';
import ListScreen from '../../components/lists/ListScreen';
import { useListing } from '../../hooks/useListing';
import { oneOf, useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { optionsOf } from '../../utils/text';
import { voucherRow } from '../records/rows';
import { summaryRow, voucherCard } from './layouts';
import VoucherFilters from './VoucherFilters';

const SUMMARIES = ['payee', 'month', 'quarter'];

/** Vouchers as a list or a summary. */
export default function VoucherList({ switcher, title }) {
  const [routeParams] = useRouteParams();
  const by = oneOf(SUMMARIES, routeParams.by);
  const list = useListing(by ? 'vouchers/summary' : 'vouchers');
  const { mode = '', has = '', payee } = list.params;

  const behind = (summary) => ({
    ...list.params,
    by: '',
    ...(by === 'payee'
      ? { payee: summary.key, payeeName: summary.label }
      : { from: summary.from, to: summary.to, payeeName: routeParams.payeeName }),
  });
  const toRow = by ? (summary) => summaryRow(summary, ['vouchers', behind(summary)]) : voucherRow;
  const views = ['', ...SUMMARIES].filter((view) => !payee || view !== 'payee');

  return (
    <ListScreen
      listing={list}
      title={title}
      switcher={switcher}
      card={(totals) => voucherCard(list.layout, totals)}
      hint={t('search.vouchers')}
      sections={({ items }) => [{ key: 'vouchers', rows: items, toRow }]}
    >
      <Chips
        label={t('voucher.view')}
        options={optionsOf('voucher.by', views)}
        value={by}
        onChange={(value) => list.setParams({ by: value })}
      >
        <VoucherFilters filters={{ mode, has }} onChange={list.setParams} />
      </Chips>
    </ListScreen>
  );
}
