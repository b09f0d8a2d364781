import { resources } from '../api/resources';
import { useFigures } from '../hooks/useFigures';
import NoCompanyScreen from '../screens/signIn/NoCompanyScreen';
import { useCompanyCleanup } from '../hooks/useCompanyCleanup';
import CompanyProvider from './CompanyProvider';

export default function CompanyGate() {
  const figures = useFigures(resources.companies());
  const companies = figures.body?.items;
  useCompanyCleanup(companies);

  if (!companies?.length) return <NoCompanyScreen figures={figures} />;
  return <CompanyProvider companies={companies} timeZone={figures.body.time_zone} />;
}
