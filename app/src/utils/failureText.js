import { t } from '../i18n/translate';
import { recentMoment } from './dateText';

const CODES_WITH_OWN_COPY = new Set([
  'offline',
  'server',
  'books_changing',
  'invalid_credentials',
  'export_too_large',
]);

/** Why a request failed, for the user. The server's own message names any other cause. */
export function failureText(error) {
  if (error.name !== 'RequestError') return t('failure.unexpected');
  return CODES_WITH_OWN_COPY.has(error.code) ? t(`failure.${error.code}`) : error.message;
}

/** In a few words, that part of a screen failed, and the time of what it still shows, if anything. */
export const staleText = (fetchedAt) =>
  fetchedAt ? t('state.notRefreshed', { time: recentMoment(fetchedAt) }) : t('state.notLoaded');

/** Whether `part` of a screen must tell of its own failure, since the banner for the `whole` does not cover it. */
export const failedApart = (part, whole) =>
  Boolean(part.error) && !(whole.error && whole.body && part.fetchedAt >= whole.fetchedAt);
