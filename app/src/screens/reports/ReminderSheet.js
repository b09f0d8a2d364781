import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { fetchFresh } from '../../api/replies';
import { resources } from '../../api/resources';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Callout from '../../components/states/Callout';
import Card from '../../components/layout/Card';
import CopyButton from '../../components/controls/CopyButton';
import RetryCard from '../../components/states/RetryCard';
import Sheet from '../../components/layout/Sheet';
import { useCompany } from '../../hooks/useCompany';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { canShareText, shareText } from '../../services/outbound';
import { palette } from '../../theme/palette';
import { reminderText } from './reminderText';

function Reminder({ party }) {
  const { company } = useCompany();
  const task = useTask();
  const [failed, setFailed] = useState(false);
  // Never cached, searched or filtered, so that a reminder cannot understate the debt.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['reminder', party.id],
    queryFn: ({ signal }) =>
      fetchFresh(resources.report(company.id, 'outstanding', { party: party.id }), { signal }),
  });

  if (isFetching) return <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />;
  if (error) return <RetryCard error={error} onRetry={() => refetch()} />;
  if (data.body.groups.length === 0)
    return <Callout tone="green" icon="check" message={t('reminder.settled', { party: party.name })} />;

  const text = reminderText(company.name, data.body);
  return (
    <>
      <Card>
        <AppText selectable testID="reminder">
          {text}
        </AppText>
      </Card>
      {failed && <Callout message={t('reminder.failed')} />}
      {canShareText && (
        <ActionButton
          icon="share"
          label={t('reminder.send')}
          onPress={() =>
            task.run(
              'send',
              () => shareText(text),
              () => setFailed(true),
            )
          }
        />
      )}
      <CopyButton text={text} outlined={canShareText} />
    </>
  );
}

export default function ReminderSheet({ party, onClose }) {
  return (
    <Sheet title={t('reminder.title')} onClose={onClose}>
      <Reminder party={party} />
    </Sheet>
  );
}
