import ScreenHeader from '../../components/layout/ScreenHeader';

export default function PayeeScreen() {
  return <ScreenHeader title="Payee" />;
}
