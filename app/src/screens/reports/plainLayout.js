import { DASH } from '../../../../common/books/columns';
import { factsOf, fieldText, isRecorded, joinWithDots, labelled, unlessZero } from '../../utils/text';
import { countText, leadFigure, lesserFigures } from '../../utils/totals';

// How a report reads when only its declaration says so.

const FIGURES_BESIDE_LEAD = 3;

export function plainCard(layout, totals) {
  const facts = factsOf(lesserFigures(layout), totals).filter(({ value }) => value !== DASH);
  return {
    lead: leadFigure(layout, totals),
    figures: facts.slice(0, FIGURES_BESIDE_LEAD),
    more: facts.slice(FIGURES_BESIDE_LEAD),
  };
}

export const plainHeading = (layout, { totals }) => ({
  figure: joinWithDots(countText(layout, totals), fieldText(layout.lead, totals)),
});

export const plainLine = (layout, figures) => ({
  figure: fieldText(layout.lead, figures),
  details: [joinWithDots(countText(layout, figures), 'net_wt' in figures && unlessZero('net_wt', figures))],
});

/** Gives each line's freight as a share of the largest. These floats only size a bar; no figure is read from them. */
export function freightShares(lines) {
  const largest = lines.reduce((most, line) => Math.max(most, Number(line.freight)), 0);
  return (line) => (largest > 0 ? Number(line.freight) / largest : 0);
}

/** A line says what it is sorted by, or else its place in the list would look arbitrary. */
export function withSortedFigure(row, { layout, sort }, figures) {
  const sorted = layout.figures.find(({ key }) => key === sort?.key);
  if (!sorted || !isRecorded(sorted, figures)) return row;
  const { figure, note, details = [] } = row;
  const value = fieldText(sorted, figures);
  const isShown = [figure, note, ...details].some((text) => text && text.includes(value));
  return isShown ? row : { ...row, details: [...details, labelled(sorted, figures)] };
}
