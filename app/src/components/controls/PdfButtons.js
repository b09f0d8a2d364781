import { StyleSheet } from 'react-native';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { fetchLetterhead } from '../../services/exports';
import { printPdf, sharePdf } from '../../services/files';
import { toast } from '../../services/toast';
import ActionButton from './ActionButton';

/** Share and Print for the record in `query`, which `buildPdf` lays out. */
export default function PdfButtons({ query, buildPdf, shareLabel }) {
  const task = useTask();

  function start(name, deliver) {
    const job = async (signal) => {
      const [{ body, fetchedAt }, company] = await Promise.all([
        query.latest(),
        fetchLetterhead(query.body.company_id, signal),
      ]);
      if (!signal.aborted) await deliver(buildPdf(body, { company, fetchedAt }), signal);
    };
    task.run(name, job, () => toast(t('export.failed.print')));
  }

  return (
    <>
      <ActionButton
        icon="share"
        label={shareLabel}
        busy={task.running === 'share'}
        onPress={() => start('share', sharePdf)}
        style={styles.share}
      />
      <ActionButton
        outlined
        label={t('action.print')}
        busy={task.running === 'print'}
        onPress={() => start('print', printPdf)}
        style={styles.print}
      />
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 3, flexShrink: 1 },
  print: { flexGrow: 1 },
});
