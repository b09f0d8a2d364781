import { comparedRange } from '../../../../common/comparison';
import { resources } from '../../api/resources';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { shortRangeText } from '../../utils/dateText';

export const comparedWithText = (days) => days && t('change.comparedWith', { days: shortRangeText(days) });

/**
 * What the dashboard in `query` is held against: `earlier`, the dashboard of the same days of the period
 * before, once there is one to trust, and a `caption` that names those days.
 */
export function useComparison(companyId, range, query) {
  const { today } = useCompany();
  const days = query.body?.has_records === false ? null : comparedRange(range, today);
  const earlierQuery = useScreenResource(days && resources.dashboard(companyId, days), { after: query });
  if (!days) return {};

  // Fresh figures must not be held against stale ones.
  const failed = earlierQuery.error && !(query.error && earlierQuery.body);
  const isReady = query.body && !query.outdated && !earlierQuery.outdated && !failed;
  return {
    earlier: isReady ? earlierQuery.body : undefined,
    failed: Boolean(failed),
    caption: failed ? t('change.failed', { days: shortRangeText(days) }) : comparedWithText(days),
  };
}
