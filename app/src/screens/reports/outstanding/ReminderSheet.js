import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatMoney, isZero } from '../../../../../common/format';
import ActionButton from '../../../components/controls/ActionButton';
import CopyButton from '../../../components/controls/CopyButton';
import AppText from '../../../components/layout/AppText';
import Card from '../../../components/layout/Card';
import Sheet from '../../../components/layout/Sheet';
import Callout from '../../../components/states/Callout';
import RetryCard from '../../../components/states/RetryCard';
import { useCompany } from '../../../hooks/useCompany';
import { useTask } from '../../../hooks/useTask';
import { t } from '../../../i18n/translate';
import { sharePdf } from '../../../services/files';
import { canShareText, shareText } from '../../../services/outbound';
import { palette } from '../../../theme/palette';
import { fetchReminder } from './reminder';
import { reminderPdf } from './reminderPdf';
import { reminderText } from './reminderText';

// Messaging apps cut a longer text short, and the party must get every invoice.
const MOST_INVOICES_IN_A_MESSAGE = 60;

function Reminder({ reminder }) {
  const task = useTask();
  const [problem, setProblem] = useState(null);
  const { payable } = reminder.amounts;
  const text = reminderText(reminder);
  const fitsInMessage = reminder.invoices.length <= MOST_INVOICES_IN_A_MESSAGE;
  const canSendText = fitsInMessage && canShareText;

  function start(name, job, failureKey) {
    setProblem(null);
    task.run(name, job, () => setProblem(t(failureKey)));
  }

  // The buttons come first, since the text can be several screens long.
  return (
    <>
      <AppText variant="strong">
        {isZero(payable) ? t('reminder.asksNothing') : t('reminder.asks', { amount: formatMoney(payable) })}
      </AppText>
      {problem && <Callout message={problem} />}
      {canSendText && (
        <ActionButton
          icon="share"
          label={t('reminder.send')}
          onPress={() => start('text', () => shareText(text), 'reminder.failed')}
        />
      )}
      {fitsInMessage && <CopyButton text={text} outlined={canSendText} />}
      <ActionButton
        outlined={fitsInMessage}
        icon="file-text"
        label={t('export.as.print')}
        busy={task.running === 'pdf'}
        onPress={() =>
          start('pdf', (signal) => sharePdf(reminderPdf(reminder), signal), 'export.failed.print')
        }
      />
      {fitsInMessage ? (
        <Card>
          <AppText selectable testID="reminder">
            {text}
          </AppText>
        </Card>
      ) : (
        <AppText variant="small">{t('reminder.tooLong', { count: reminder.invoices.length })}</AppText>
      )}
    </>
  );
}

function FetchedReminder({ party }) {
  const { company } = useCompany();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['reminder', party.id],
    queryFn: ({ signal }) => fetchReminder(company.id, party.id, signal),
    // The app loses the focus to the share sheet and the print dialog.
    refetchOnWindowFocus: false,
  });

  if (isFetching) return <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />;
  if (error) return <RetryCard error={error} onRetry={() => refetch()} />;
  if (!data)
    return <Callout tone="green" icon="check" message={t('reminder.settled', { party: party.name })} />;
  return <Reminder reminder={data} />;
}

export default function ReminderSheet({ party, onClose }) {
  return (
    <Sheet title={t('reminder.title')} onClose={onClose}>
      <FetchedReminder party={party} />
    </Sheet>
  );
}
