import ActionButton from '../../components/controls/ActionButton';
import ContactSheet from '../../components/controls/ContactSheet';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { useContact } from '../../hooks/useContact';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';

export default function HelpCard({ support }) {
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
            onPress={() => contact.mail(support.email)}
          />
          <ActionButton
            outlined
            icon="phone"
            label={t('organisation.callSupport')}
            onPress={() => contact.call(support.phone, support.phones)}
          />
        </>
      )}
      <ContactSheet contact={contact} />
    </Card>
  );
}
