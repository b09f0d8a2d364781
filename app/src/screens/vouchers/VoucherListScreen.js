import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import VoucherList from './VoucherList';

/** The vouchers behind a figure, on top of the screen that shows the figure. */
export default function VoucherListScreen() {
  const [{ label }] = useRouteParams();
  return <VoucherList title={label ?? t('list.vouchers')} />;
}
