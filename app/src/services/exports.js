import { formatNumber } from '../../../common/format';
import { isUnreachable } from '../api/http';
import { cachedReply, fetchFresh } from '../api/replies';
import { resources, withParams } from '../api/resources';
import { t } from '../i18n/translate';
import { downloadExport } from './download';
import { shareFile, sharePdf } from './files';
import { reportPdf } from './pdf/reportPdf';

export async function fetchLetterhead(companyId, signal) {
  const profile = resources.profile(companyId);
  try {
    return (await fetchFresh(profile, { signal })).body;
  } catch (error) {
    const cached = isUnreachable(error) && cachedReply(profile);
    if (!cached) throw error;
    return cached.body;
  }
}

/** Every row of a list or a report, with what its heading needs. It is never cached. */
export function fetchForPrint(resource, signal) {
  return fetchFresh({ ...withParams(resource, { format: 'print' }), expects: 'scope' }, { signal });
}

/** Fetches every row of `resource` in one of EXPORT_FORMATS, and opens the share sheet. `onProgress` takes a line of copy. */
export async function shareExport(resource, format, { signal, onProgress }) {
  onProgress(t('export.fetching'));
  if (format === 'print') {
    const reply = await fetchForPrint(resource, signal);
    onProgress(t('export.building'));
    await sharePdf(reportPdf(reply), signal);
    return;
  }

  const reportBytes = (bytes) =>
    onProgress(t('export.received', { size: formatNumber(Math.ceil(bytes / 1024)) }));
  const download = await downloadExport(resource, format, { signal, onProgress: reportBytes });
  if (!signal.aborted) await shareFile(download, format);
}
