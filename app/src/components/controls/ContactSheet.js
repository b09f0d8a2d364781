import { t } from '../../i18n/translate';
import AppText from '../layout/AppText';
import Sheet from '../layout/Sheet';
import ActionButton from './ActionButton';
import CopyButton from './CopyButton';

/** Shows whatever `contact`, from useContact, has to ask. */
export default function ContactSheet({ contact }) {
  if (!contact.prompt) return null;
  const { text, phones } = contact.prompt;

  if (phones.length > 1) {
    return (
      <Sheet title={t('contact.choose')} onClose={contact.dismiss}>
        <AppText selectable>{text}</AppText>
        {phones.map((number) => (
          <ActionButton
            key={number}
            outlined
            icon="phone"
            label={t('contact.call', { number })}
            onPress={() => contact.call(number, [number])}
          />
        ))}
      </Sheet>
    );
  }

  return (
    <Sheet title={t('contact.title')} onClose={contact.dismiss}>
      <AppText variant="small">{t('contact.hint')}</AppText>
      <AppText variant="title" selectable>
        {text}
      </AppText>
      <CopyButton text={text} />
    </Sheet>
  );
}
