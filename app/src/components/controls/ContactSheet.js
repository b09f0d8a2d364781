import { t } from '../../i18n/translate';
import AppText from '../layout/AppText';
import CopyButton from './CopyButton';
import Sheet from '../layout/Sheet';

export default function ContactSheet({ contact }) {
  if (!contact.unreached) return null;
  return (
    <Sheet title={t('contact.title')} onClose={contact.dismiss}>
      <AppText variant="small">{t('contact.hint')}</AppText>
      <AppText variant="title" selectable>
        {contact.unreached}
      </AppText>
      <CopyButton text={contact.unreached} />
    </Sheet>
  );
}
