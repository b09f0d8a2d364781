import { RequestError } from '../api/http';
import { t } from '../i18n/translate';

const OWN_WORDS = new Set(['offline', 'server', 'invalid_credentials', 'export_too_large']);

/** Why a request failed, for the user. The server's own message names any other cause. */
export function failureText(error) {
  if (!(error instanceof RequestError)) return t('failure.unexpected');
  return OWN_WORDS.has(error.code) ? t(`failure.${error.code}`) : error.message;
}
