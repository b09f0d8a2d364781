import { CASH_PAYMENT_LIMIT, CHECKS } from '../../../../common/books/checks';
import { formatMoney } from '../../../../common/format';
import { t } from '../../i18n/translate';

const wordsFor = (key) => t(key, { cashLimit: formatMoney(CASH_PAYMENT_LIMIT) });

export const checkTitle = (check) => wordsFor(`check.${check}`);

/** What the findings of a check mean, and what to correct in the books. */
export function checkAdvice(check) {
  const advice = wordsFor(`check.${check}.advice`);
  return CHECKS[check].allDates ? `${advice} ${t('checks.anyDate')}` : advice;
}

/** What is true of books in which a check finds nothing. */
export const checkPassed = (check) => wordsFor(`check.${check}.passed`);
