import { t } from '../../i18n/translate';
import { amountInWords } from './amountInWords';
import { joinWithDots } from '../../utils/text';
import { markup } from './markup';
import { CELL, FONT_SIZES, GAP, LINE_HEIGHT } from './style';
import { lineCount, textWidth } from './textSize';

/**
 * A part of a PDF.
 * @typedef {object} Block
 * @property {(width: number) => Piece[]} layOut
 * @property {number} [minWidth] Below this it could not be read
 *
 * What is never split between pages.
 * @typedef {object} Piece
 * @property {object} html
 * @property {number} height
 * @property {boolean} [keepsWithNext]
 * @property {{height: number, wrap: Function}} [table] For a row: what goes around its table's rows on each page
 * @property {Piece} [continuation] What goes above it when it is the first on a page
 */

const FACT_GAP = 16;
const COMPANY_SHARE = 0.64;
const SUM_SHARE = 0.6;

function heightOf(text, fontSize, width, isBold) {
  return text ? lineCount(text, width / fontSize, isBold) * fontSize * LINE_HEIGHT : 0;
}

export function letterhead(company, title) {
  const contacts = joinWithDots(company.phone, company.email);
  const registrations = joinWithDots(
    company.gstin && t('pdf.gstin', { gstin: company.gstin }),
    company.pan && t('pdf.pan', { pan: company.pan }),
  );
  const details = [company.address.trim().replace(/,?\s*\n\s*/g, ', '), contacts, registrations]
    .filter(Boolean)
    .join('\n');

  function layOut(width) {
    const left = width * COMPANY_SHARE;
    const right = width - left;
    const height = Math.max(
      heightOf(company.name, FONT_SIZES.company, left, true) + heightOf(details, FONT_SIZES.body, left),
      heightOf(title, FONT_SIZES.title, right, true),
    );
    const html = markup`<header>
      <div style="width: ${left}pt"><h1>${company.name}</h1><p class="muted">${details}</p></div>
      <h2 class="figure" style="width: ${right}pt">${title}</h2>
    </header>`;
    return [{ html, height: height + GAP }];
  }
  return { layOut };
}

function factRow(facts) {
  const heights = facts.map(({ value, width }) => heightOf(value, FONT_SIZES.body, width, true));
  const cells = facts.map(
    ({ label, value, width }) =>
      markup`<div style="width: ${width}pt"><small>${label}</small><b>${value}</b></div>`,
  );
  return {
    html: markup`<div class="block facts">${cells}</div>`,
    height: GAP + FONT_SIZES.small * LINE_HEIGHT + Math.max(...heights),
  };
}

/** `{ label, value }` pairs side by side, in as many rows as they need. */
export function factStrip(facts) {
  function layOut(pageWidth) {
    const rows = [];
    let room = 0;
    for (const { label, value } of facts) {
      const text = Math.max(textWidth(label) * FONT_SIZES.small, textWidth(value, true) * FONT_SIZES.body);
      const width = Math.min(text + FACT_GAP, pageWidth);
      if (width > room) {
        rows.push([]);
        room = pageWidth;
      }
      rows.at(-1).push({ label, value, width });
      room -= width;
    }
    return rows.map(factRow);
  }
  return { layOut };
}

export function paragraph(text, { isMuted = false } = {}) {
  const html = markup`<p class="block ${isMuted && 'muted'}">${text}</p>`;
  return { layOut: (width) => [{ html, height: GAP + heightOf(text, FONT_SIZES.body, width) }] };
}

export function subheading(text) {
  const html = markup`<h2 class="block">${text}</h2>`;
  const height = GAP + FONT_SIZES.title * LINE_HEIGHT;
  return { layOut: () => [{ html, height, keepsWithNext: true }] };
}

/** How a record's amounts add up, as `{ label, value, isSum }` steps, with `amount` in words after the first sum. */
export function sumBlock(steps, amount) {
  const words = amountInWords(amount);
  const firstSum = steps.find((step) => step.isSum);
  const rows = steps.map(
    (
      step,
    ) => markup`<div class="sum-line ${step.isSum && 'total'}"><span>${step.label}</span><span>${step.value}</span></div>
      ${step === firstSum && markup`<p class="figure muted">${words}</p>`}`,
  );
  const stepHeight = FONT_SIZES.body * LINE_HEIGHT + 2 * CELL.paddingY + CELL.rule;

  function layOut(pageWidth) {
    const width = pageWidth * SUM_SHARE;
    const html = markup`<div class="block sum" style="width: ${width}pt">${rows}</div>`;
    return [{ html, height: GAP + steps.length * stepHeight + heightOf(words, FONT_SIZES.body, width) }];
  }
  return { layOut };
}
