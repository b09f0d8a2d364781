import { comparedRange } from '../../../../common/comparison';
import { formatDate } from '../../../../common/format';
import { monthRange } from '../../../../common/ranges';
import { resources } from '../../api/resources';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { shortRangeText } from '../../utils/dateText';

export const comparedWithText = (days) => days && t('change.comparedWith', { days: shortRangeText(days) });

/** What a reader must know to make sense of a dashboard's changes since `days`. */
function remarksOn({ up_to_today: upToToday, first_trip_date: firstTrip }, days) {
  const beginsPartWay = firstTrip && days.from < monthRange(firstTrip).from && firstTrip <= days.to;
  return [
    upToToday && t('change.leavesOutLater'),
    beginsPartWay && t('change.booksBegin', { date: formatDate(firstTrip) }),
  ].filter(Boolean);
}

/**
 * What the dashboard in `query` is held against: `earlier`, the dashboard of the same days of the period
 * before, once there is one to trust, a `caption` that names those days, and any `remarks`.
 */
export function useComparison(companyId, range, query) {
  const { today } = useCompany();
  const days = query.body?.has_records === false ? null : comparedRange(range, today);
  const earlierQuery = useScreenResource(days && resources.dashboard(companyId, days), { after: query });
  if (!days) return { remarks: [] };

  // Fresh figures must not be held against stale ones.
  const failed = earlierQuery.error && !(query.error && earlierQuery.body);
  const isReady = query.body && !query.outdated && !earlierQuery.outdated && !failed;
  return {
    earlier: isReady ? earlierQuery.body : undefined,
    remarks: query.body && !query.outdated && !failed ? remarksOn(query.body, days) : [],
    failed: Boolean(failed),
    caption: failed ? t('change.failed', { days: shortRangeText(days) }) : comparedWithText(days),
  };
}
