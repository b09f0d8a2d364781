import { column } from '../../../../common/books/columns';
import { formatValue, isNegative, unsigned } from '../../../../common/format';
import { t } from '../../i18n/translate';
import { fieldTitle } from '../../utils/text';

const directionOf = (difference) => t(isNegative(difference) ? 'mismatch.under' : 'mismatch.over');

/** In plain words, how a recorded figure differs from its formula. */
export function mismatchText(type, { field, recorded, expected, difference }) {
  const shown = (value) => formatValue(column(field).kind, value);
  if (field === 'igst') return t('mismatch.igst', { recorded: shown(recorded) });
  return t('mismatch.text', {
    field: fieldTitle(field).toLowerCase(),
    recorded: shown(recorded),
    difference: shown(unsigned(difference)),
    direction: directionOf(difference),
    formula: t(`formula.${type}.${field}`),
    expected: shown(expected),
  });
}
