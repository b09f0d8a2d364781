// Tally's Day Book and ledgers list every type of voucher in one sheet.

import { foldedText, remembering } from '../cells/cells.js';
import { spellingOf } from '../layout/headers.js';

const HEADERS = ['vchtype', 'vouchertype'];
const TYPE = /\b(?:payment|receipt|sales|purchase|contra|journal)\b/;
const TYPE_OF_KIND = { vouchers: 'payment', receipts: 'receipt', invoices: 'sales', bills: 'sales' };

const typeOf = remembering((cell) => TYPE.exec(foldedText(cell))?.[0] ?? null);

/**
 * Gives a function that says whether a row is of another type than the sheet's kind. A sheet with none of the
 * kind's own type is read whole, since some offices enter lorry hire as journals or purchases.
 */
export function otherTypeTest({ grid, header, kind }) {
  const ownType = TYPE_OF_KIND[kind];
  const index = header.columns.findIndex((column) => HEADERS.includes(spellingOf(column.header)));
  if (index < 0 || !grid.rows.some((cells) => typeOf(cells[index]) === ownType)) return () => false;
  return (cells) => ![null, ownType].includes(typeOf(cells[index]));
}
