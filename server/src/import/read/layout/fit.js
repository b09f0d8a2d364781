import { KINDS } from '../../kinds.js';
import { columnsNamed, IGNORED, suitsKind } from '../options.js';
import { claimsOf, doubtfulAmount } from './headers.js';

/**
 * How well a sheet's headers suit a kind.
 *
 * @typedef {object} Fit
 * @property {string} kind
 * @property {import('./headerRow.js').Column[]} columns Those that the kind has a use for.
 * @property {string[][]} missing What it requires and the sheet lacks.
 * @property {number} score
 * @property {boolean} vague Something that it requires has only a vague header.
 * @property {boolean} near It lacks at most one thing.
 * @property {boolean} complete It lacks nothing.
 * @property {boolean} likely The headers are enough to take the sheet for this kind, if no other rivals it.
 * @property {boolean} certain All that it requires has a plain header.
 */

const POINTS = { plain: 2, vague: 1, missing: -2 };

function claimsWithOptions({ header, options }, column, kind) {
  const mapped = options.maps
    .filter(({ field }) => field === IGNORED || field in KINDS[kind].fields)
    .findLast((map) => columnsNamed(map.header, header.columns).includes(column));
  const field = mapped?.field ?? doubtfulAmount(column.header, kind);
  if (!field) return claimsOf(column.header, kind);
  return field === IGNORED ? [] : [{ field, vague: false }];
}

/** @returns {Fit} */
export function fitOf(sheet, kind) {
  const claims = sheet.options.sets.filter((set) => suitsKind(set, kind, sheet.options.dates));
  const columns = [];
  let score = 0;
  for (const column of sheet.header.columns) {
    const ownClaims = claimsWithOptions(sheet, column, kind);
    if (ownClaims.length === 0) continue;
    claims.push(...ownClaims);
    columns.push(column);
    score += ownClaims[0].vague ? POINTS.vague : POINTS.plain;
  }

  const { required } = KINDS[kind];
  const claimsTo = (fields) => claims.filter(({ field }) => fields.includes(field));
  const missing = required.filter((fields) => claimsTo(fields).length === 0);
  const vaguelyMet = required.filter(
    (fields) => !missing.includes(fields) && claimsTo(fields).every(({ vague }) => vague),
  );
  const complete = missing.length === 0;
  // Registers often leave the mode out, so one that has other columns of the kind may still be of it.
  const lacksOnlyMode = missing.flat().join() === 'mode' && columns.length >= required.length;
  return {
    kind,
    columns,
    missing,
    score: score + POINTS.missing * missing.length,
    vague: vaguelyMet.length > 0,
    near: complete || (missing.length === 1 && columns.length >= 3),
    complete,
    likely: (complete || lacksOnlyMode) && vaguelyMet.length <= 1,
    certain: complete && vaguelyMet.length === 0,
  };
}

/** Whether a fit is certain, and better than another by two plain headers or more. */
export const isFarBetter = (fit, other) => fit.certain && fit.score >= other.score + 2 * POINTS.plain;

// A certain fit gives way only to one that has a use for all of its columns and more.
function outranks(fit, other) {
  if (!other.certain) return fit.score > other.score;
  const usesMore = fit.columns.length > other.columns.length;
  return fit.complete && usesMore && other.columns.every((column) => fit.columns.includes(column));
}

/** The kinds of the fits that no other outranks. */
export function bestKinds(fits) {
  return fits.filter((fit) => !fits.some((other) => outranks(other, fit))).map(({ kind }) => kind);
}
