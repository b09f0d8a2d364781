import { t } from '../../i18n/translate';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';
import { failureText } from '../../utils/failureText';
import Tappable from '../controls/Tappable';
import AppText from '../layout/AppText';
import Banner from './Banner';

/** Says why the figures of `queries` are still those of `fetchedAt`, if anything keeps them so. */
export default function FailureBanner({ queries, fetchedAt, onRetry }) {
  const time = recentMoment(fetchedAt);
  if (queries.some(({ offline }) => offline))
    return <Banner icon="cloud-off" message={t('offline.banner', { time })} />;

  const failed = queries.find(({ error }) => error);
  if (!failed) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="red"
      message={t('state.failed')}
      details={[failureText(failed.error), t('state.showingFrom', { time })]}
    >
      <Tappable onPress={onRetry}>
        <AppText variant="strong" color={palette.red}>
          {t('action.retry')}
        </AppText>
      </Tappable>
    </Banner>
  );
}
