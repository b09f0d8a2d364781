import { formatDate, formatMonth } from '../../../../common/format';
import { longestRangeEnding, monthRange } from '../../../../common/ranges';
import { useCompany } from '../../hooks/useCompany';
import { t } from '../../i18n/translate';
import { rangeText } from '../../utils/dateText';
import StateCard from './StateCard';

/** This financial year if that widens the range, else the longest range allowed, until nothing is wider. */
function widerRange({ range, presets: { thisYear }, choose }) {
  const widens = ({ from, to }) =>
    from <= range.from && to >= range.to && (from < range.from || to > range.to);
  const longest = longestRangeEnding(thisYear);
  if (widens(thisYear))
    return { label: t('empty.show.thisYear'), onPress: () => choose({ preset: 'thisYear' }) };
  return widens(longest) && { label: t('empty.show.threeYears'), onPress: () => choose(longest) };
}

export function NoRecordsCard() {
  const { company } = useCompany();
  return (
    <StateCard
      icon="inbox"
      title={t('empty.company', { company: company.name })}
      hint={t('empty.companyHint')}
    />
  );
}

export const endsBefore = (period, latestDate) =>
  Boolean(period && latestDate) && latestDate < period.range.from;

/** For books that end before the period: says when, and leads to that month. */
export function LatestRecordCard({ latestDate, period }) {
  return (
    <StateCard
      icon="calendar"
      title={t('empty.range')}
      hint={t('empty.latest', { date: formatDate(latestDate) })}
      actions={[latestMonth(period, latestDate)]}
    />
  );
}

function latestMonth(period, latestDate) {
  return {
    label: t('empty.show.month', { month: formatMonth(latestDate) }),
    onPress: () => period.choose(monthRange(latestDate)),
  };
}

/** Tells apart no records at all, no match for a search or filter, and none in this range. */
export default function EmptyCard({ hasRecords, latestDate, search, onFind, clearFilter, period, allClear }) {
  if (!hasRecords) return <NoRecordsCard />;
  const searched = search?.q && t('empty.search', { search: search.q });
  const endsEarlier = endsBefore(period, latestDate);
  const actions = [
    searched && onFind && { label: t('empty.find'), onPress: onFind },
    endsEarlier && latestMonth(period, latestDate),
    period && widerRange(period),
    searched && { label: t('search.clear'), onPress: search.clear },
    clearFilter && { label: t('empty.clearFilter'), onPress: clearFilter },
  ];
  return (
    <StateCard
      icon={searched ? 'search' : 'calendar'}
      title={searched || (clearFilter && t('empty.filter')) || allClear || t('empty.range')}
      hint={
        endsEarlier ? t('empty.latest', { date: formatDate(latestDate) }) : period && rangeText(period.range)
      }
      actions={actions.filter(Boolean)}
    />
  );
}
