import { column, formatField } from '../../../common/books/columns';
import { plural } from '../i18n/translate';
import { joinWithDots, factsOf } from './text';

/**
 * Makes the function that turns a reply's totals into a totals card, for the screen and the PDF.
 * `counts` is the `[field, noun]` that follows the lead figure's label.
 */
export const totalsCard =
  ({ lead, counts, figures = [], extra }) =>
  (totals, options) => ({
    lead: {
      label: joinWithDots(column(lead).title, counts && plural(`count.${counts[1]}`, totals[counts[0]])),
      value: formatField(lead, totals, options),
    },
    figures: factsOf(figures, totals, options),
    ...extra?.(totals, options),
  });
