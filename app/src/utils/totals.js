import { plural, t } from '../i18n/translate';
import { fieldText, joinWithDots } from './text';

const isCount = ({ kind }) => kind === 'count';

/** "24 trips", from totals or a summary line. Blank for a report that counts nothing. */
export function countText(layout, totals) {
  const count = layout.figures.find(isCount);
  return count ? plural(`count.${layout.types[0]}s`, count.value(totals)) : '';
}

/** A layout's figures besides its lead and its count. */
export const lesserFigures = (layout) =>
  layout.figures.filter((figure) => figure.key !== layout.lead.key && !isCount(figure));

/** The large figure of a totals card. */
export function leadFigure(layout, totals, label = t(`report.${layout.name}.lead`)) {
  return { label: joinWithDots(label, countText(layout, totals)), value: fieldText(layout.lead, totals) };
}
