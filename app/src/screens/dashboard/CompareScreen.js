import { comparedRange } from '../../../../common/comparison';
import { presetRanges } from '../../../../common/ranges';
import { resources } from '../../api/resources';
import DataScreen from '../../components/layout/DataScreen';
import { useCompany } from '../../hooks/useCompany';
import { periodParamsIn, usePeriod } from '../../hooks/usePeriod';
import { useResource, useResources } from '../../hooks/useResource';
import { useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import CompanyCard from './CompanyCard';
import PeriodPicker from './PeriodPicker';
import { comparedWithText } from './useComparison';

// Only the length of a bar is worked out in floating point.
const incomeIn = ({ body }) => Math.max(0, Number(body?.trip_income ?? 0));

export default function CompareScreen({ navigation }) {
  const { company: activeCompany, companies, chooseCompany, today } = useCompany();
  const [params] = useRouteParams();
  const period = usePeriod();
  const companyList = useResource(resources.companies());

  // Each company has its own financial year.
  const rangeOf = (company) =>
    period.preset ? presetRanges(today, company.fy_start_month)[period.preset] : period.range;
  const queries = useResources(companies.map((company) => resources.dashboard(company.id, rangeOf(company))));
  const hasOwnDates = (company) => rangeOf(company).from !== period.range.from;
  // Bars would make nine months of one company's year look better than a week of another's.
  const highestIncome = companies.some(hasOwnDates) ? 0 : Math.max(...queries.map(incomeIn));

  function showDashboardOf(company) {
    if (company.id !== activeCompany.id) chooseCompany(company.id);
    else navigation.popTo('home', { screen: 'dashboard', params: periodParamsIn(params) });
  }

  return (
    <DataScreen
      query={companyList}
      others={queries}
      title={t('compare.title')}
      subtitle=""
      ofSeveralCompanies
    >
      <PeriodPicker period={period} caption={comparedWithText(comparedRange(period.range, today))} />
      {companies.map((company, index) => (
        <CompanyCard
          key={company.id}
          company={company}
          query={queries[index]}
          range={rangeOf(company)}
          hasOwnDates={hasOwnDates(company)}
          share={highestIncome > 0 ? incomeIn(queries[index]) / highestIncome : 0}
          onPress={() => showDashboardOf(company)}
        />
      ))}
    </DataScreen>
  );
}
