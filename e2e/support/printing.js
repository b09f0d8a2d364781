import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually } from './phone.js';

export const SCREENSHOTS = path.join(import.meta.dirname, '../../screenshots');

const withSingleSpaces = (text) => text.replace(/\s+/g, ' ').trim();

/** Stands in for the print dialog, which a headless browser does not have. */
export function catchPrinting() {
  window.print = () => {
    if (window.top.printerBroken) throw new Error('No printer');
    window.top.printed = {
      title: document.title,
      html: `<!doctype html>${document.documentElement.outerHTML}`,
    };
  };
}

/** Taps `controls`, renders what the app sends to the print dialog as a real PDF, and reads it back. */
export async function printedBy(phone, ...controls) {
  await phone.page.evaluate(() => delete window.printed);
  await phone.tap(...controls);
  const { title, html } = await eventually(() =>
    phone.page.evaluate(() => ({ title: window.printed.title, html: window.printed.html })),
  );

  const printer = await phone.page.context().newPage();
  await printer.setContent(html);
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();

  mkdirSync(SCREENSHOTS, { recursive: true });
  writeFileSync(path.join(SCREENSHOTS, `${title}.pdf`), pdf);
  const read = (program, ...args) =>
    execFileSync(program, args, { input: pdf, encoding: 'utf8', maxBuffer: Infinity });
  const printed = read('pdftotext', '-layout', '-', '-');
  const pages = printed.split('\f').slice(0, -1).map(withSingleSpaces);

  /** The size in whole points of the first text that has `word`. */
  function typeSizeOf(word) {
    const xml = read('pdftohtml', '-xml', '-zoom', '1', '-stdout', '-', 'unused');
    const [, font] = new RegExp(`font="(\\d+)">.*${word}`).exec(xml);
    return Number(new RegExp(`<fontspec id="${font}" size="(\\d+)"`).exec(xml)[1]);
  }

  return {
    fileName: `${title}.pdf`,
    html,
    pages,
    text: pages.join(' '),
    lines: printed.split('\n').map(withSingleSpaces).filter(Boolean),
    typeSizeOf,
    info: read('pdfinfo', '-'),
  };
}
