import { RequestError } from '../../api/http';
import { fetchFresh } from '../../api/replies';
import { resources } from '../../api/resources';
import ActionButton from '../../components/controls/ActionButton';
import { useCompany } from '../../hooks/useCompany';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n/translate';
import { fetchLetterhead } from '../../services/exports';
import { sharePdf } from '../../services/files';
import { toast } from '../../services/toast';
import { layout } from '../../theme/layout';
import { failureText } from '../../utils/failureText';
import { payeeStatementPdf } from './payeeStatementPdf';

function problemText(error) {
  if (error.code === 'export_too_large') return t('statement.tooLong');
  const failed = t('export.failed.print');
  return error instanceof RequestError ? `${failed}. ${failureText(error)}` : failed;
}

/** Shares the statement for `range` of the payee whose key is `payee`. */
export default function StatementButton({ payee, range }) {
  const { company } = useCompany();
  const task = useTask();

  async function share(signal) {
    const [{ body, fetchedAt }, letterhead] = await Promise.all([
      fetchFresh(resources.payeeStatement(company.id, payee, range), { signal }),
      fetchLetterhead(company.id, signal),
    ]);
    await sharePdf(payeeStatementPdf(body, { company: letterhead, fetchedAt }), signal);
  }

  return (
    <ActionButton
      icon="share"
      label={t('statement.share')}
      busy={task.running === 'share'}
      onPress={() => task.run('share', share, (error) => toast(problemText(error)))}
      style={layout.fill}
    />
  );
}
