import { DASH } from '../../../../common/books/columns';
import { resources } from '../../api/resources';
import Card from '../../components/layout/Card';
import Facts from '../../components/layout/Facts';
import DataScreen from '../../components/layout/DataScreen';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import AccountCard from './AccountCard';
import HelpCard from './HelpCard';
import InstallCard from './InstallCard';
import SourcesCard from './SourcesCard';

const PROFILE = ['gstin', 'pan', 'address', 'phone', 'email'];

export default function OrganisationScreen() {
  const { company } = useCompany();
  const query = useScreenResource(resources.profile(company.id));
  const profile = query.body;
  return (
    <DataScreen query={query}>
      {profile && (
        <>
          <Card title={profile.name}>
            <Facts
              facts={PROFILE.map((field) => ({
                label: t(`organisation.${field}`),
                value: profile[field] || DASH,
              }))}
            />
          </Card>
          <SourcesCard companyId={company.id} />
          <HelpCard support={profile.support} />
        </>
      )}
      <InstallCard />
      <AccountCard role={company.role} />
    </DataScreen>
  );
}
