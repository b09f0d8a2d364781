import { DASH } from '../../../../common/books/columns';
import { formatNumber } from '../../../../common/format';
import { resources } from '../../api/resources';
import PeriodStepper from '../../components/controls/PeriodStepper';
import DataScreen from '../../components/layout/DataScreen';
import TotalsCard from '../../components/layout/TotalsCard';
import { useCompany } from '../../hooks/useCompany';
import { usePeriod } from '../../hooks/usePeriod';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { checksIn, findingCount } from './counts';
import FailedCheck from './FailedCheck';
import PassedChecks from './PassedChecks';

// Money that went out twice gets harder to recover, so it must not lie below a run of slips in arithmetic.
const isUrgent = ({ key }) => key === 'repeated_voucher';
const urgentFirst = (one, other) => isUrgent(other) - isUrgent(one);

export default function BooksCheckScreen() {
  const { company } = useCompany();
  const period = usePeriod('thisYear');
  const query = useScreenResource(resources.checks(company.id, period.range));
  const { body, outdated } = query;

  const checks = body ? checksIn(body) : [];
  const failed = checks.filter(({ count }) => count > 0).sort(urgentFirst);
  const passed = checks.filter(({ count }) => count === 0).map(({ key }) => key);
  const passedText = t('checks.passedOf', { passed: passed.length, all: checks.length });

  return (
    <DataScreen query={query} title={t('checks.title')}>
      <TotalsCard
        lead={{ label: t('checks.toLookAt'), value: body ? formatNumber(findingCount(body)) : DASH }}
        figures={[{ label: t('checks.passed'), value: body ? passedText : DASH }]}
        outdated={outdated}
      />
      <PeriodStepper period={period} />
      {failed.map(({ key, count }) => (
        <FailedCheck key={key} check={key} count={count} period={period} after={query} />
      ))}
      {passed.length > 0 && !outdated && <PassedChecks checks={passed} />}
    </DataScreen>
  );
}
