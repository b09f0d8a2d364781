import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import { t } from '../../i18n/translate';
import { installPromptStore, installSteps, isInstalled } from '../../offline/installation';

export default function InstallCard() {
  const install = installPromptStore.useValue();
  if (isInstalled()) return null;
  return (
    <Card title={t('install.title')}>
      <AppText variant="small">{t('install.why')}</AppText>
      {install ? (
        <ActionButton outlined icon="download" label={t('install.now')} onPress={install} />
      ) : (
        <AppText>{t(`install.steps.${installSteps()}`)}</AppText>
      )}
    </Card>
  );
}
