import { resources } from '../api/resources';
import { useResource } from '../hooks/useResource';
import NoCompanyScreen from '../screens/signIn/NoCompanyScreen';
import { useCompanyCleanup } from '../hooks/useCompanyCleanup';
import CompanyProvider from './CompanyProvider';

export default function CompanyGate() {
  const query = useResource(resources.companies());
  const companies = query.body?.items;
  useCompanyCleanup(companies);

  if (!companies?.length) return <NoCompanyScreen query={query} />;
  return <CompanyProvider companies={companies} timeZone={query.body.time_zone} />;
}
