import { formatNumber, safeFileName } from '../../../common/format';
import { MAX_PAGE_SIZE, PAGE_SIZE } from '../../../common/limits';
import { cachedReply, fetchCsv, fetchFresh } from '../api/replies';
import { isUnreachable } from '../api/http';
import { resources } from '../api/resources';
import { t } from '../i18n/translate';
import { shareCsv, sharePdf } from './files';
import { tablePdf } from './pdf/tablePdf';

// A table says what to fetch (`resource`), how to lay it out (`columns`, `totals`, `groupNote`, `footnote`)
// and how to head it (`title`, `subject`, `filters`, and `day` when it covers only that of its range).

export const TOO_LONG_FOR_PDF = 'too_long_for_pdf';

function fileNameOf({ title, subject, day, resource, today }, extension) {
  const { from, to } = resource.params;
  return safeFileName(
    [title, day ?? (from ? `${from} to ${to}` : today), subject].filter(Boolean).join(' '),
    extension,
  );
}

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

export async function exportPdf(table, { signal, onProgress }) {
  const [{ body, fetchedAt }, company] = await Promise.all([
    fetchFresh(table.resource, { pages: MAX_PAGE_SIZE / PAGE_SIZE, signal }),
    fetchLetterhead(table.resource.companyId, signal),
  ]);
  if (body.next_page) throw Object.assign(new Error(TOO_LONG_FOR_PDF), { code: TOO_LONG_FOR_PDF });
  onProgress(t('export.building'));
  const named = { ...table, subject: table.subjectIn?.(body) ?? table.subject };
  const fileName = fileNameOf(named, 'pdf');
  await sharePdf(tablePdf(named, body, { company, fetchedAt, fileName }), signal);
}

export async function exportCsv(table, { signal, onProgress }) {
  const onDownloadProgress = ({ loaded }) =>
    onProgress(t('export.received', { size: formatNumber(Math.ceil(loaded / 1024)) }));
  const text = await fetchCsv(table.resource, { signal, onDownloadProgress });
  await shareCsv({ fileName: fileNameOf(table, 'csv'), text });
}
