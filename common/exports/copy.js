import { declaredCopy } from '../copy.js';

/** The English that the server's files share with the app's PDFs, whose copy takes it in. */
export const exportCopy = {
  'export.statement': 'Statement of account',
  'export.summary': 'summary',
  'export.subject': 'For',
  'export.period': 'Period',
  'export.asOf': 'As of',
  'export.search': 'Search',
  'export.looseSearch': 'Search, loosely matched',
  'export.sortedRising': 'Sorted, rising',
  'export.sortedFalling': 'Sorted, falling',
  'export.opening': 'Opening balance',
  'export.closing': 'Closing balance',
  'export.total': 'Total',
  'export.only': 'only',
  'export.blank': '(blank)',
  'export.noPan': 'No PAN',
  'export.balancesWhole': 'Balances count every record, not only those that match the search.',
  'export.note.cash':
    'The books hold no starting cash, so the balance counts only recorded cash and can be negative.',
  'export.note.unpaid-trips':
    'To pay is hire less advance on the trips that have a hire, before TDS and diesel.',
  'export.note.diesel-recovery': 'A truck’s fuel counts for the owner that its latest trip names.',
};

const ENGLISH = { ...declaredCopy, ...exportCopy };

/** Stands where the app would pass its own `t`. */
export const inEnglish = (key) => ENGLISH[key];
