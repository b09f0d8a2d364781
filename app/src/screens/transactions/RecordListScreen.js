import { t } from '../../i18n/translate';
import RecordList from './RecordList';

/** The trips, bills or invoices behind a figure, on top of the screen that shows the figure. */
export default function RecordListScreen({ route }) {
  const { name } = route.params;
  return <RecordList name={name} title={t(`list.${name}`)} />;
}
