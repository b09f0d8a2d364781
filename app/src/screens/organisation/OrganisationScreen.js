import { signOut } from '../../api/client';
import { resources } from '../../api/resources';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import ContactSheet from '../../components/controls/ContactSheet';
import Facts from '../../components/layout/Facts';
import DataScreen from '../../components/layout/DataScreen';
import Freshness from '../../components/states/Freshness';
import { useCompany } from '../../hooks/useCompany';
import { useContact } from '../../hooks/useContact';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { sessionStore } from '../../services/session';
import { callLink, mailLink } from '../../utils/contactLinks';
import { joinWithDots } from '../../utils/text';

const PROFILE = ['gstin', 'pan', 'address', 'phone', 'email'];

function Help({ support }) {
  const contact = useContact();
  return (
    <Card title={t('organisation.help')}>
      <AppText variant="small" selectable>
        {support ? joinWithDots(support.email, support.phone) : t('organisation.noSupport')}
      </AppText>
      {support && (
        <>
          <ActionButton
            outlined
            icon="mail"
            label={t('organisation.emailSupport')}
            onPress={() => contact.reach(mailLink(support.email), support.email)}
          />
          <ActionButton
            outlined
            icon="phone"
            label={t('organisation.callSupport')}
            onPress={() => contact.reach(callLink(support.phone), support.phone)}
          />
        </>
      )}
      <ContactSheet contact={contact} />
    </Card>
  );
}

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
          <Help support={profile.support} />
        </>
      )}
      <Card title={user?.display_name}>
        <AppText variant="small">{joinWithDots(user?.identifier, t(`role.${company.role}`))}</AppText>
        <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      </Card>
      <Freshness query={query} />
    </DataScreen>
  );
}
