import { foldText } from '../../../../common/text.js';
import { KINDS } from '../kinds.js';
import { claimsOf } from './headers.js';
import { columnsNamed, IGNORED } from './options.js';
import { anyOf } from './wording.js';

// "Trip summary" and "Diesel rates" are about a kind without being a register of it.
const NOT_A_REGISTER = /\b(?:summary|pivot|totals?|rates?|master|chart|analysis|dashboard)\b/;
const UNNAMED = 'unnamed';

const TITLE_WORDS = Object.entries(KINDS)
  .flatMap(([kind, { titleWords }]) => titleWords.map((words) => ({ kind, words })))
  .sort((a, b) => b.words.length - a.words.length);

/** The kinds that a sheet's or file's name speaks of. The longest phrase wins: a lorry receipt is no receipt. */
export function kindsNamedBy(name) {
  let rest = foldText(name.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ');
  if (NOT_A_REGISTER.test(rest)) return [];
  const kinds = new Set();
  for (const { kind, words } of TITLE_WORDS) {
    const without = rest.replace(new RegExp(`\\b${words}s?\\b`, 'g'), '|');
    if (without !== rest) kinds.add(kind);
    rest = without;
  }
  return [...kinds].sort();
}

function claimsWithOptions({ header, options }, column, kind) {
  const mapped = options.maps.findLast(
    (map) =>
      (map.field === IGNORED || map.field in KINDS[kind].fields) &&
      columnsNamed(map.header, header.columns).includes(column),
  );
  if (!mapped) return claimsOf(column.header, kind);
  return mapped.field === IGNORED ? [] : [{ field: mapped.field, vague: false }];
}

/** How well a sheet's headers suit a kind. */
function fitOf(sheet, kind) {
  const plain = new Set(sheet.options.sets.map(({ field }) => field));
  const found = new Set(plain);
  const columns = [];
  let score = 0;
  for (const column of sheet.header.columns) {
    const claims = claimsWithOptions(sheet, column, kind);
    if (claims.length === 0) continue;
    columns.push(column);
    score += claims[0].vague ? 1 : 2;
    for (const { field, vague } of claims) {
      found.add(field);
      if (!vague) plain.add(field);
    }
  }

  const { required } = KINDS[kind];
  const missing = required.filter((fields) => !fields.some((field) => found.has(field)));
  const vagueCount =
    required.filter((fields) => !fields.some((field) => plain.has(field))).length - missing.length;
  // Registers often leave the mode out, so one that has other columns of the kind may still be of it.
  const lacksOnlyMode = missing.flat().join() === 'mode' && columns.length >= required.length;
  return {
    kind,
    columns,
    score: score - 2 * missing.length,
    complete: missing.length === 0,
    certain: missing.length === 0 && vagueCount === 0,
    likely: (missing.length === 0 || lacksOnlyMode) && vagueCount <= 1,
    near: missing.length === 0 || (missing.length === 1 && columns.length >= 3),
  };
}

function outranks(fit, other) {
  if (!other.certain) return fit.score > other.score;
  const explainsMore = fit.columns.length > other.columns.length;
  return fit.complete && explainsMore && other.columns.every((column) => fit.columns.includes(column));
}

const bestOf = (fits) =>
  fits.filter((fit) => !fits.some((other) => outranks(other, fit))).map(({ kind }) => kind);

/** In a workbook of several sheets, `--as` leaves alone those that are plainly something else. */
function takesOption(sheet, fits) {
  if (sheet.wanted) return true;
  const ownKinds = kindsNamedBy(sheet.grid.name);
  const { as } = sheet.options;
  const namedOtherwise =
    !ownKinds.includes(as) && fits.some(({ kind, near }) => near && ownKinds.includes(kind));
  const fit = fits.find(({ kind }) => kind === as);
  return !namedOtherwise && (fit.complete || (fit.near && !fits.some(({ certain }) => certain)));
}

function rememberedKind({ earlier, header, layout, options }, named) {
  if (earlier && (earlier.signature === header.signature || !options.replace)) return earlier.kind;
  // "Receipts" and "Payments" can have the same headers, so an answer holds for sheets that are named alike.
  const known = new Set(Object.values(layout.kinds));
  return layout.kinds[named] ?? (named === UNNAMED && known.size === 1 ? [...known][0] : undefined);
}

function candidatesOf(sheet, fits, named) {
  const ofName = fits.filter(({ kind }) => named.includes(kind));
  const near = ofName.filter((fit) => fit.near);
  const likely = fits.filter((fit) => fit.likely);
  // A file's name speaks for its only sheet, but not for every sheet of several.
  const nameBinds = named.length > 0 && (sheet.alone || kindsNamedBy(sheet.grid.name).length > 0);
  if (nameBinds) return near.length > 0 ? bestOf(near) : named;

  if (near.some((fit) => fit.complete || fit.likely)) return bestOf(near);
  if (likely.length > 0) return bestOf([...likely, ...near]);
  if (near.length > 0 || !sheet.wanted) return bestOf(near);
  return named.length > 0 ? named : Object.keys(KINDS);
}

function askKind(sheet, kinds) {
  const headers = sheet.header.columns.map(({ header }) => header).filter(Boolean);
  const doubt =
    kinds.length === Object.keys(KINDS).length
      ? `has headers that fit no kind of register (${headers.slice(0, 12).join(', ').slice(0, 200)})`
      : `could hold ${anyOf(kinds)}`;
  return sheet.ask({
    message: `${sheet.place} ${doubt}. What does it hold?`,
    choices: kinds.map((kind) => ({ value: kind, label: KINDS[kind].title })),
    option: anyOf([...kinds.map((kind) => `--as ${kind}`), ...sheet.waysToLeaveOut]),
  });
}

/** The sheet's kind, which its layout then remembers, or null if it is no register. */
export async function chooseKind(sheet) {
  const fits = Object.keys(KINDS).map((kind) => fitOf(sheet, kind));
  const named =
    [sheet.grid.name, ...sheet.fileNames].map(kindsNamedBy).find((kinds) => kinds.length > 0) ?? [];
  const namedKey = named.join() || UNNAMED;

  let kind =
    sheet.options.as && takesOption(sheet, fits) ? sheet.options.as : rememberedKind(sheet, namedKey);
  if (!kind) {
    const candidates = candidatesOf(sheet, fits, named);
    if (candidates.length === 0) return null;
    kind = candidates.length === 1 ? candidates[0] : await askKind(sheet, candidates);
  }
  sheet.layout.kinds[namedKey] = kind;
  return kind;
}
