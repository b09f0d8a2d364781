import { compactText } from '../../../../common/text';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';

const TRUCKS_NAMED = 2;
// About as many letters of small text as one line of the narrowest phone holds.
const LINE_LENGTH = 42;

function trucksText(named, total) {
  const text = named.join(', ');
  return total > named.length ? t('row.moreTrucks', { named: text, count: total - named.length }) : text;
}

/** The trucks that hold the whole search, or else those that hold one of its words. */
function searchedTrucks(trucks, q) {
  const holding = (terms) =>
    trucks.filter((truck) =>
      terms.map(compactText).some((term) => term && compactText(truck).includes(term)),
    );
  const whole = holding([q]);
  return whole.length > 0 ? whole : holding(q.split(' '));
}

/** The small text of a voucher's row: `line`, with the trucks that were searched for or that fit beside the `note`. */
export function voucherDetails(trucks, { line, note, q = '' }) {
  const searched = searchedTrucks(trucks, q);
  const named = searched.length > 0 ? searched.slice(0, TRUCKS_NAMED) : trucks.slice(0, 1);
  const text = trucksText(named, trucks.length);
  const inOneLine = joinWithDots(line, text);
  if (inOneLine.length + note.length <= LINE_LENGTH) return [inOneLine];
  return searched.length > 0 ? [line, text] : [line];
}
