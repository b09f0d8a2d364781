import { useState } from 'react';
import { EXPORT_FORMATS } from '../../../../common/exports/formats';
import { isStatement, titleOf } from '../../../../common/exports/heading';
import { formatNumber } from '../../../../common/format';
import { RequestError } from '../../api/http';
import { withParams } from '../../api/resources';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { shareExport } from '../../services/exports';
import { toast } from '../../services/toast';
import { failureText } from '../../utils/failureText';
import AppText from '../layout/AppText';
import Sheet from '../layout/Sheet';
import Callout from '../states/Callout';
import ActionButton from './ActionButton';
import Chips from './Chips';

const CHOICES = [
  { format: 'print', icon: 'file-text' },
  { format: 'xlsx', icon: 'grid' },
  { format: 'csv', icon: 'list' },
];

function problemText(format, error) {
  if (format === 'print' && error.code === 'export_too_large') {
    return t('export.tooLong', { rows: formatNumber(EXPORT_FORMATS.print.maxRows) });
  }
  const cause = error.code === 'phone_full' ? t('export.phoneFull') : failureText(error);
  return `${t(`export.failed.${format}`)}. ${cause}`;
}

// The sheet stays open until the share sheet closes: iOS cannot present over a sheet that is leaving.
export default function ExportSheet({ name, resource, onClose }) {
  const task = useTask();
  const [progress, setProgress] = useState('');
  const [problem, setProblem] = useState(null);
  const [detail, setDetail] = useState('none');
  // A report may unfold while this sheet is open.
  const isFolded = resource.params.rows === 'none';
  const rows = isFolded ? detail : '';

  // What a party is sent must hold its whole account, whatever is being searched for.
  const ignoresSearch = isStatement(name, resource.params);
  const exported = withParams(resource, ignoresSearch ? { rows, q: '', match: '' } : { rows });

  function showFailure(format, error) {
    if (error instanceof RequestError) {
      setProblem(problemText(format, error));
      return;
    }
    onClose();
    toast(t(`export.failed.${format}`));
  }

  function start(format) {
    async function job(signal) {
      setProblem(null);
      await shareExport(exported, format, { signal, onProgress: setProgress });
      if (!signal.aborted) onClose();
    }
    task.run(format, job, (error) => showFailure(format, error));
  }

  return (
    <Sheet title={t('export.title', { title: titleOf(name, exported.params, t) })} onClose={onClose}>
      {isFolded && (
        <Chips
          label={t('export.detail')}
          options={[
            { value: 'none', label: t('export.asSummary') },
            { value: '', label: t('export.inFull') },
          ]}
          value={rows}
          onChange={setDetail}
        />
      )}
      <AppText variant="small">{t(ignoresSearch ? 'export.statementHint' : 'export.hint')}</AppText>
      {problem && <Callout message={problem} />}
      {CHOICES.map(({ format, icon }) => (
        <ActionButton
          key={format}
          outlined={format !== 'print'}
          icon={icon}
          label={t(`export.as.${format}`)}
          busy={task.running === format}
          onPress={() => start(format)}
        />
      ))}
      {task.running && (
        <>
          <AppText role="status">{progress}</AppText>
          <ActionButton outlined label={t('action.cancel')} onPress={task.cancel} />
        </>
      )}
    </Sheet>
  );
}
