import { t } from '../../i18n/translate';
import { fullMoment } from '../../utils/dateText';
import { joinWithDots } from '../../utils/text';
import { letterhead } from './blocks';
import { markup } from './markup';
import { paginate } from './pages';
import { A4, FOOTER_HEIGHT, STYLE } from './style';

// Points left empty on each page, for a printer whose font wraps a line or two more than was estimated.
const SPARE_HEIGHT = 24;

function layOut(blocks, width, height) {
  const pageWidth = width - 2 * A4.margin;
  const pageHeight = height - 2 * A4.margin - SPARE_HEIGHT;
  const pieces = blocks.flatMap((block) => block.layOut(pageWidth));
  return { width, height, pageWidth, pageHeight, pages: paginate(pieces, pageHeight - FOOTER_HEIGHT) };
}

/** Upright, unless a table is too wide for that or wraps so much that sideways takes fewer pages. */
function bestLayout(blocks) {
  const upright = layOut(blocks, A4.short, A4.long);
  const sideways = layOut(blocks, A4.long, A4.short);
  const isTooWide = blocks.some(({ minWidth }) => minWidth > upright.pageWidth);
  return isTooWide || sideways.pages.length < upright.pages.length ? sideways : upright;
}

/**
 * An A4 document under the company's letterhead. Each page's foot names
 * the company, the title and the `subject`, so that a loose page says whose it is.
 * @returns {{fileName: string, html: string, width: number, height: number}}
 */
export function pdfDocument({ company, title, subject, fileName, fetchedAt, blocks }) {
  const { width, height, pageWidth, pageHeight, pages } = bestLayout([letterhead(company, title), ...blocks]);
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
      @page { size: A4 ${width > height ? 'landscape' : 'portrait'}; margin: ${A4.margin}pt; }
      section { width: ${pageWidth}pt; min-height: ${pageHeight}pt; }
    </style></head><body>${sections}</body></html>`;
  return { fileName, html: text, width, height };
}
