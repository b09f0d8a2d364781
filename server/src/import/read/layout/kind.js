import { foldText } from '../../../../../common/text.js';
import { KINDS } from '../../kinds.js';
import { anyOf } from '../wording.js';
import { bestKinds, fitOf, isFarBetter } from './fit.js';

// "Trip summary" and "Diesel rates" are about a kind without being a register of it.
const NOT_A_REGISTER =
  /\b(?:summary|pivot|totals?|rates?|master|chart|analysis|dashboard|terms|modes|types|format)\b/;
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

/** In a workbook of several sheets, `--as` leaves alone those that are plainly something else. */
function takesOption(sheet, fits, candidates) {
  if (!sheet.options.as) return false;
  if (sheet.wanted || candidates.includes(sheet.options.as)) return true;
  const fit = fits.find(({ kind }) => kind === sheet.options.as);
  const named = kindsNamedBy(sheet.grid.name);
  if (named.includes(fit.kind)) return true;
  const namedOtherwise = fits.some((other) => named.includes(other.kind) && (other.complete || other.likely));
  if (namedOtherwise || fits.some((other) => isFarBetter(other, fit))) return false;
  return fit.complete || (fit.near && !fits.some((other) => other.certain));
}

function rememberedKind({ earlier, header, layout, options }, named) {
  if (earlier && (earlier.signature === header.signature || !options.replace)) return earlier.kind;
  // "Receipts" and "Payments" can have the same headers, so an answer holds for sheets that are named alike.
  const known = new Set(Object.values(layout.kinds));
  return layout.kinds[named] ?? (named === UNNAMED && known.size === 1 ? [...known][0] : undefined);
}

function candidatesOf(sheet, fits, named) {
  const byName = fits.filter((fit) => fit.near && named.includes(fit.kind));
  // A file's name speaks for its only sheet, but not for every sheet of several.
  const nameBinds = named.length > 0 && (sheet.alone || kindsNamedBy(sheet.grid.name).length > 0);
  if (nameBinds && byName.length === 0) return named;

  if (nameBinds || byName.some((fit) => fit.complete || fit.likely)) {
    // A sheet of trips that is called "Bills" must not become bills on the strength of vague headers.
    const rivals = fits.filter((fit) => byName.every((other) => other.vague && isFarBetter(fit, other)));
    return [...bestKinds(byName), ...bestKinds(rivals)];
  }

  const candidates = bestKinds([...fits.filter((fit) => fit.likely), ...byName]);
  if (candidates.length > 0 || !sheet.wanted) return candidates;
  return named.length > 0 ? named : Object.keys(KINDS);
}

function describeNoFit(fits) {
  const [closest] = fits.filter((fit) => fit.near).sort((a, b) => b.score - a.score);
  if (!closest) return 'has headers that fit no kind of register';
  if (closest.complete) return `may hold ${closest.kind}, but its headers do not plainly say so`;
  return `may hold ${closest.kind}, but has no column for ${anyOf(closest.missing[0])}`;
}

function askKind(sheet, kinds, fits) {
  const open = kinds.length === fits.length;
  const doubt = open ? describeNoFit(fits) : `could hold ${anyOf(kinds)}`;
  const options = open ? [`--as KIND (${kinds.join(', ')})`] : kinds.map((kind) => `--as ${kind}`);
  return sheet.ask({
    message: `${sheet.place} ${doubt}. What does it hold?`,
    choices: kinds.map((kind) => ({ value: kind, label: KINDS[kind].title })),
    option: anyOf([...options, ...sheet.waysToLeaveOut]),
  });
}

/** The sheet's kind, which its layout then remembers, or null if it is no register. */
export async function chooseKind(sheet) {
  const fits = Object.keys(KINDS).map((kind) => fitOf(sheet, kind));
  const named =
    [sheet.grid.name, ...sheet.fileNames].map(kindsNamedBy).find((kinds) => kinds.length > 0) ?? [];
  const namedKey = named.join() || UNNAMED;
  const candidates = candidatesOf(sheet, fits, named);

  let kind = takesOption(sheet, fits, candidates) ? sheet.options.as : rememberedKind(sheet, namedKey);
  kind ??= candidates.length > 1 ? await askKind(sheet, candidates, fits) : candidates[0];
  if (!kind) return null;
  sheet.layout.kinds[namedKey] = kind;
  return kind;
}
