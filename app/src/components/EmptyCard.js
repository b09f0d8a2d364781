import { useCompany } from '../hooks/useCompany';
import { t } from '../i18n/translate';
import { rangeText } from '../utils/dateText';
import StateCard from './StateCard';

function widerRange(period) {
  const covers = ({ from, to }) => period.range.from <= from && period.range.to >= to;
  const preset = ['thisYear', 'lastYear'].find((name) => !covers(period.presets[name]));
  return preset && { label: t(`empty.show.${preset}`), onPress: () => period.choose({ preset }) };
}

/** Tells apart no records at all, no match for a search or filter, and none in this range. */
export default function EmptyCard({ hasRecords, search, filtered, period, allClear }) {
  const { company } = useCompany();
  if (!hasRecords) {
    return (
      <StateCard
        icon="inbox"
        title={t('empty.company', { company: company.name })}
        hint={t('empty.companyHint')}
      />
    );
  }
  const searched = search.q && t('empty.search', { search: search.q });
  const actions = [
    period && widerRange(period),
    search.q && { label: t('search.clear'), onPress: () => search.setText('') },
  ];
  return (
    <StateCard
      icon={searched ? 'search' : 'calendar'}
      title={searched || (filtered && t('empty.filter')) || allClear || t('empty.range')}
      hint={period && rangeText(period.range)}
      actions={actions.filter(Boolean)}
    />
  );
}
