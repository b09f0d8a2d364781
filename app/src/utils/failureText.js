import { t } from '../i18n/translate';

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
