import ScreenHeader from '../../components/layout/ScreenHeader';

export default function FindScreen() {
  return <ScreenHeader title="Find" />;
}
