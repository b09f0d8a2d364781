import { t } from '../../i18n/translate';
import { recentMoment } from '../../utils/dateText';

/** "books saved 9:15 am", by the newest of a company's spreadsheets that is in its figures. */
export function booksSavedText(sources) {
  const times = sources.map((source) => source.saved_at).filter(Boolean);
  if (times.length === 0) return null;
  return t('source.booksSaved', { time: recentMoment(times.sort().at(-1)) });
}
