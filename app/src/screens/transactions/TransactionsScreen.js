import Segments from '../../components/controls/Segments';
import { useChoice } from '../../hooks/useChoice';
import { useSharedPeriod } from '../../hooks/usePeriod';
import { optionsOf } from '../../utils/text';
import VoucherList from '../vouchers/VoucherList';
import PlainList from './PlainList';

const LISTS = optionsOf('list', ['trips', 'bills', 'invoices', 'vouchers']);

export default function TransactionsScreen() {
  const [name, setName] = useChoice('list', 'trips');
  const period = useSharedPeriod('transactions');
  const switcher = <Segments options={LISTS} value={name} onChange={setName} />;
  return name === 'vouchers' ? (
    <VoucherList period={period} switcher={switcher} />
  ) : (
    <PlainList key={name} name={name} period={period} switcher={switcher} />
  );
}
