import { exportFileName } from '../../../../common/exports/fileName';
import { headingOf } from '../../../../common/exports/heading';
import { totalledColumns } from '../../../../common/exports/rows';
import { layoutOf } from '../../../../common/reports/layout';
import { t } from '../../i18n/translate';
import { joinWithDots } from '../../utils/text';
import { factStrip, paragraph } from './blocks';
import { pdfDocument } from './document';
import { reportTable } from './reportTable';
import { printedFacts, unlessZero } from './rows';

/** The PDF of any list or report, from the API's reply to `format=print`. */
export function reportPdf({ body: report, fetchedAt }) {
  const { scope, totals } = report;
  const layout = layoutOf(scope.name, scope.params);
  const { title, facts, notes } = headingOf(scope, t);
  const otherFigures = unlessZero(layout.figures, totals).filter(({ key }) => key !== layout.lead.key);

  return pdfDocument({
    company: scope.company,
    title,
    subject: joinWithDots(...facts.map(({ value }) => value)),
    fileName: exportFileName(scope, 'print'),
    fetchedAt,
    blocks: [
      factStrip(facts),
      factStrip(printedFacts(totalledColumns([layout.lead, ...otherFigures], totals), totals)),
      ...notes.map((note) => paragraph(note, { isMuted: true })),
      reportTable(layout, report),
    ],
  });
}
