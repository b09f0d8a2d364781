import { t } from '../../i18n/translate';
import { failureText } from '../../utils/failureText';
import StateCard from './StateCard';

export default function RetryCard({ error, onRetry }) {
  if (error.code === 'deleted') {
    return <StateCard icon="trash-2" title={t('state.deleted')} hint={t('state.deletedHint')} />;
  }
  // The app asks only for what the API takes, so this comes from a mistyped address and no retry can help.
  if (error.code === 'invalid_request') return <StateCard icon="compass" title={t('address.unknown')} />;
  return (
    <StateCard
      icon={error.code === 'offline' ? 'cloud-off' : 'alert-circle'}
      title={t('state.failed')}
      hint={failureText(error)}
      actions={[{ label: t('action.retry'), onPress: onRetry }]}
    />
  );
}
