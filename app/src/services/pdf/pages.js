/** @typedef {import('./blocks').Piece} Piece */

/** The height of `pieces` when they follow `previous` on a page, with the header of each table that they begin. */
function heightAfter(previous, pieces) {
  let height = 0;
  let table = previous?.table;
  for (const piece of pieces) {
    if (piece.table && piece.table !== table) height += piece.table.height;
    height += piece.height;
    table = piece.table;
  }
  return height;
}

function splitWhere(pieces, startsRun) {
  const runs = [];
  for (const [index, piece] of pieces.entries()) {
    if (index === 0 || startsRun(piece, pieces[index - 1])) runs.push([]);
    runs.at(-1).push(piece);
  }
  return runs;
}

function drawPage(pieces) {
  return splitWhere(pieces, (piece, previous) => piece.table !== previous.table).map((run) => {
    const html = run.map((piece) => piece.html);
    return run[0].table ? run[0].table.wrap(html) : html;
  });
}

/**
 * Shares `pieces` out among pages, and gives each page's markup. We break the pages ourselves because
 * iOS prints with WebKit, which neither repeats a table's header nor numbers pages.
 * @param {Piece[]} pieces
 */
export function paginate(pieces, pageHeight) {
  const pages = [[]];
  let used = 0;
  for (const together of splitWhere(pieces, (piece, previous) => !previous.keepsWithNext)) {
    if (used > 0 && used + heightAfter(pages.at(-1).at(-1), together) > pageHeight) {
      pages.push([]);
      used = 0;
      if (together[0].continuation) together.unshift(together[0].continuation);
    }
    used += heightAfter(pages.at(-1).at(-1), together);
    pages.at(-1).push(...together);
  }
  return pages.map(drawPage);
}
