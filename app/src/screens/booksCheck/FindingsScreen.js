import { CHECKS } from '../../../../common/books/checks';
import { resources } from '../../api/resources';
import PeriodStepper from '../../components/controls/PeriodStepper';
import AppText from '../../components/layout/AppText';
import DataScreen from '../../components/layout/DataScreen';
import { toEntries } from '../../components/lists/entries';
import StateCard from '../../components/states/StateCard';
import { useCompany } from '../../hooks/useCompany';
import { usePeriod } from '../../hooks/usePeriod';
import { useScreenResource } from '../../hooks/useScreenResource';
import { checkAdvice, checkPassed, checkTitle } from './checkText';
import { findingRow } from './findingRow';

/** Every finding of one check. */
export default function FindingsScreen({ route }) {
  const { check } = route.params;
  const { company } = useCompany();
  const period = usePeriod('thisYear');
  const query = useScreenResource(resources.findings(company.id, check, period.range));
  const findings = query.body?.items;
  const { thisYear } = period.presets;
  const rows = findings?.map((finding) => findingRow(check, finding, { company, thisYear }));
  const entries = rows && toEntries([{ key: check, rows }]);

  return (
    <DataScreen query={query} title={checkTitle(check)} entries={entries}>
      {!CHECKS[check].allDates && <PeriodStepper period={period} />}
      <AppText variant="small">{checkAdvice(check)}</AppText>
      {findings?.length === 0 && !query.outdated && <StateCard icon="check" title={checkPassed(check)} />}
    </DataScreen>
  );
}
