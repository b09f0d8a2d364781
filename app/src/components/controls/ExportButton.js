import { useState } from 'react';
import { MAX_PAGE_SIZE } from '../../../../common/limits';
import { formatNumber } from '../../../../common/format';
import { RequestError } from '../../api/http';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { exportCsv, exportPdf, TOO_LONG_FOR_PDF } from '../../services/exports';
import { toast } from '../../services/toast';
import { failureText } from '../../utils/failureText';
import ActionButton from './ActionButton';
import AppText from '../layout/AppText';
import Callout from '../states/Callout';
import IconButton from './IconButton';
import Sheet from '../layout/Sheet';

// The sheet stays open until the share sheet closes: iOS cannot present over a sheet that is leaving.
function ExportSheet({ table, onClose }) {
  const task = useTask();
  const [progress, setProgress] = useState('');
  const [problem, setProblem] = useState(null);

  function explain(format, error) {
    if (error.code === TOO_LONG_FOR_PDF)
      return setProblem(t('export.tooLong', { rows: formatNumber(MAX_PAGE_SIZE) }));
    if (error instanceof RequestError)
      return setProblem(`${t(`export.failed.${format}`)}. ${failureText(error)}`);
    onClose();
    return toast(t(`export.failed.${format}`));
  }

  function start(format, exportAs) {
    const job = async (signal) => {
      setProblem(null);
      setProgress(t('export.fetching'));
      await exportAs(table, { signal, onProgress: setProgress });
      if (!signal.aborted) onClose();
    };
    task.run(format, job, (error) => explain(format, error));
  }

  return (
    <Sheet title={t('export.title', { title: table.title })} onClose={onClose}>
      <AppText variant="small">{table.hint ?? t('export.hint')}</AppText>
      {problem && <Callout message={problem} />}
      <ActionButton
        icon="file-text"
        label={t('export.pdf')}
        busy={task.running === 'pdf'}
        onPress={() => start('pdf', exportPdf)}
      />
      <ActionButton
        outlined
        icon="grid"
        label={t('export.csv')}
        busy={task.running === 'csv'}
        onPress={() => start('csv', exportCsv)}
      />
      {task.running && (
        <>
          <AppText role="status">{progress}</AppText>
          <ActionButton outlined label={t('action.cancel')} onPress={task.cancel} />
        </>
      )}
    </Sheet>
  );
}

/** Shares every matching row of `table`, which services/exports describes, as PDF or CSV. */
export default function ExportButton({ table }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="share" label={t('export.open')} onPress={() => setOpen(true)} />
      {open && <ExportSheet table={table} onClose={() => setOpen(false)} />}
    </>
  );
}
