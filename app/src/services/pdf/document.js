import { t } from '../../i18n/translate';
import { fullMoment } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { letterhead } from './blocks';
import { markup } from './markup';
import { paginate } from './pages';
import { A4, FOOTER_HEIGHT, STYLE } from './style';

// Points left empty on each page, for a printer whose font wraps a line or two more than was estimated.
const SPARE_HEIGHT = 24;

/**
 * An A4 document under the company's letterhead, turned sideways if a table needs it. Each page's foot names
 * the company, the title and the `subject`, so that a loose page says whose it is.
 * @returns {{fileName: string, html: string, width: number, height: number}}
 */
export function pdfDocument({ company, title, subject, fileName, fetchedAt, blocks }) {
  const isSideways = blocks.some(({ minWidth }) => minWidth > A4.short - 2 * A4.margin);
  const [width, height] = isSideways ? [A4.long, A4.short] : [A4.short, A4.long];
  const pageWidth = width - 2 * A4.margin;
  const pageHeight = height - 2 * A4.margin - SPARE_HEIGHT;

  const pieces = [letterhead(company, title), ...blocks].flatMap((block) => block.layOut(pageWidth));
  const pages = paginate(pieces, pageHeight - FOOTER_HEIGHT);
  const fetched = t('pdf.fetched', { time: fullMoment(fetchedAt) });
  const sections = pages.map(
    (content, index) => markup`<section>${content}<footer>
      <small class="caption">${joinWithDots(company.name, title, subject)}</small>
      <small>${joinWithDots(fetched, t('pdf.page', { page: index + 1, pages: pages.length }))}</small>
    </footer></section>`,
  );

  const { text } = markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${fileName.replace(/\.pdf$/, '')}</title>
    <style>${STYLE}
      @page { size: A4 ${isSideways ? 'landscape' : 'portrait'}; margin: ${A4.margin}pt; }
      section { width: ${pageWidth}pt; min-height: ${pageHeight}pt; }
    </style></head><body>${sections}</body></html>`;
  return { fileName, html: text, width, height };
}
