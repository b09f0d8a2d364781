import { formatDate, formatMonth } from '../../../../common/format';
import { longestRangeEnding, monthRange } from '../../../../common/ranges';
import { useCompany } from '../../hooks/useCompany';
import { t } from '../../i18n/translate';
import { rangeText } from '../../utils/dateText';
import ActionButton from '../controls/ActionButton';
import AppText from '../layout/AppText';
import Card from '../layout/Card';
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

const endsBefore = (period, latestDate) => Boolean(period && latestDate) && latestDate < period.range.from;

function latestMonth(period, latestDate) {
  return {
    label: t('empty.show.month', { month: formatMonth(latestDate) }),
    onPress: () => period.choose(monthRange(latestDate)),
  };
}

/** For books that end before the period: says when, and leads to that month. Otherwise it is nothing. */
export function LatestRecordCard({ latestDate, period }) {
  if (!endsBefore(period, latestDate)) return null;
  return (
    <Card>
      <AppText>{t('empty.latest', { date: formatDate(latestDate) })}</AppText>
      <ActionButton {...latestMonth(period, latestDate)} />
    </Card>
  );
}

/**
 * Tells apart no records at all, no match for a search or filter, and none in this range. `foundApart`
 * says that the search is the number of a record which is shown above.
 */
export default function EmptyCard({
  hasRecords,
  latestDate,
  search,
  foundApart,
  onFind,
  clearFilter,
  period,
  allClear,
}) {
  if (!hasRecords) return <NoRecordsCard />;
  const searched = search?.q && t(foundApart ? 'find.nothingElse' : 'empty.search', { search: search.q });
  const endsEarlier = !clearFilter && endsBefore(period, latestDate);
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
