import { resources } from '../../api/resources';
import { sessionStore } from '../../api/session';
import { signOut } from '../../api/signOut';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import Facts from '../../components/layout/Facts';
import DataScreen from '../../components/layout/DataScreen';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import HelpCard from './HelpCard';
import SourcesCard from './SourcesCard';

const PROFILE = ['gstin', 'pan', 'address', 'phone', 'email'];

export default function OrganisationScreen() {
  const { company } = useCompany();
  const query = useScreenResource(resources.profile(company.id));
  const user = sessionStore.useValue().session?.user;
  const profile = query.body;
  return (
    <DataScreen query={query}>
      {profile && (
        <>
          <Card title={profile.name}>
            <Facts
              facts={PROFILE.map((field) => ({
                label: t(`organisation.${field}`),
                value: profile[field] || '—',
              }))}
            />
          </Card>
          <SourcesCard companyId={company.id} />
          <HelpCard support={profile.support} />
        </>
      )}
      <Card title={user?.display_name}>
        <AppText variant="small">{joinWithDots(user?.identifier, t(`role.${company.role}`))}</AppText>
        <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      </Card>
    </DataScreen>
  );
}
