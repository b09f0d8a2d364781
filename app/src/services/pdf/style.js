import { palette } from '../../theme/palette';
import { markup } from './markup';

// Every length is in points.
export const A4 = { short: 595, long: 842, margin: 34 };
export const FONT_SIZES = { company: 15, title: 12, body: 9, small: 7.5 };
export const LINE_HEIGHT = 1.3;
export const GAP = 8;
export const FOOTER_HEIGHT = 16;
export const DETAIL_INDENT = 12;
export const CELL = { paddingY: 1.25, paddingX: 2.25, rule: 0.75 };

export const STYLE = markup`
  * { box-sizing: border-box; }
  html { -webkit-text-size-adjust: none; }
  body { margin: 0; font: ${FONT_SIZES.body}pt/${LINE_HEIGHT} Helvetica, Arial, sans-serif; color: ${palette.text}; overflow-wrap: anywhere; }
  h1, h2, p { margin: 0; }
  h1 { font-size: ${FONT_SIZES.company}pt; }
  h2 { font-size: ${FONT_SIZES.title}pt; }
  p, td, b { white-space: pre-line; }
  small { display: block; font-size: ${FONT_SIZES.small}pt; }
  small, .muted, .note { color: ${palette.muted}; }
  section { position: relative; padding-bottom: ${FOOTER_HEIGHT}pt; }
  section + section { page-break-before: always; }
  header, footer, .facts, .sum-line { display: flex; }
  header { padding-bottom: ${GAP - 1.5}pt; border-bottom: 1.5pt solid ${palette.accent}; }
  footer { position: absolute; bottom: 0; width: 100%; white-space: nowrap; }
  footer .caption { flex: 1; padding-right: ${GAP}pt; overflow: hidden; text-overflow: ellipsis; }
  .block { padding-top: ${GAP}pt; }
  .facts div { flex: none; }
  .sum { margin-left: auto; }
  .sum p { padding: 0 ${CELL.paddingX}pt; }
  .sum-line { justify-content: space-between; }
  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th, td, .sum-line { padding: ${CELL.paddingY}pt ${CELL.paddingX}pt; border-bottom: ${CELL.rule}pt solid ${palette.border}; }
  th, td { text-align: left; vertical-align: top; }
  th { vertical-align: bottom; }
  th, .total td, .ruled td, .sum-line.total { border-color: ${palette.text}; }
  .bold, .total { font-weight: bold; }
  .detail td { padding-left: ${DETAIL_INDENT}pt; }
  .figure { text-align: right; }
  td.figure, td.date { white-space: nowrap; }
  .whole { display: inline-block; max-width: 100%; vertical-align: top; }
`;
