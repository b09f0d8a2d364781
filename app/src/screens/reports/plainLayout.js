import { factsOf, fieldText, joinWithDots } from '../../utils/text';
import { countText, leadFigure, lesserFigures } from '../../utils/totals';

// How a report reads when only its declaration says so.

export const plainCard = (layout, totals) => ({
  lead: leadFigure(layout, totals),
  figures: factsOf(lesserFigures(layout), totals),
});

export const plainHeading = (layout, { totals }) => ({
  figure: joinWithDots(countText(layout, totals), fieldText(layout.lead, totals)),
});

export const plainSummaryRow = (layout, figures, totals) => ({
  figure: fieldText(layout.lead, figures),
  details: [countText(layout, figures)],
  note: figures.net_wt && fieldText('net_wt', figures),
  // This float only sizes a bar; no figure is read from it.
  share: Math.min(1, Number(figures.freight) / Number(totals.freight)),
});
