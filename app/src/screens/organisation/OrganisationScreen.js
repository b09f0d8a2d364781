import { signOut } from '../../api/client';
import { resources } from '../../api/resources';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ContactSheet from '../../components/ContactSheet';
import Facts from '../../components/Facts';
import FiguresScreen from '../../components/FiguresScreen';
import Freshness from '../../components/Freshness';
import { useCompany } from '../../hooks/useCompany';
import { useContact } from '../../hooks/useContact';
import { useScreenFigures } from '../../hooks/useScreenFigures';
import { t } from '../../i18n/translate';
import { sessionStore } from '../../services/session';
import { callLink, mailLink } from '../../utils/contactLinks';
import { dotted } from '../../utils/text';

const PROFILE = ['gstin', 'pan', 'address', 'phone', 'email'];

function Help({ support }) {
  const contact = useContact();
  return (
    <Card title={t('organisation.help')}>
      <AppText variant="small" selectable>
        {support ? dotted(support.email, support.phone) : t('organisation.noSupport')}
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
  const figures = useScreenFigures(resources.profile(company.id));
  const user = sessionStore.useValue().session?.user;
  const profile = figures.body;
  return (
    <FiguresScreen figures={figures}>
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
        <AppText variant="small">{dotted(user?.identifier, t(`role.${company.role}`))}</AppText>
        <ActionButton outlined icon="log-out" label={t('action.signOut')} onPress={signOut} />
      </Card>
      <Freshness figures={figures} />
    </FiguresScreen>
  );
}
