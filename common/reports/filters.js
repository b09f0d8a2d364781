import { FIELDS } from '../books/fields.js';

/**
 * A parameter that narrows a report or a list.
 * @typedef {object} Filter
 * @property {string} name The parameter
 * @property {'id'|'key'|'choice'} kind A record's id, the key of free text or the text itself, or one of `choices`
 * @property {string} title In English
 * @property {string} [field] The field that names what an id or a key stands for
 * @property {Object<string, string>} [choices] The English words for each value
 */

export const filterCopyKey = (name) => `parameter.${name}`;

export const PARTY = { name: 'party', kind: 'id', field: 'party_name', title: FIELDS.party_name.title };

export const TRUCK = { name: 'truck', kind: 'id', field: 'reg_no', title: FIELDS.reg_no.title };

export const PAYEE = { name: 'payee', kind: 'key', title: FIELDS.payee.title };

/** From the youngest debts to the oldest. Each is a figure of Outstanding as well. */
export const AGEING_BUCKETS = ['not_due', 'days_1_30', 'days_31_60', 'days_61_90', 'days_over_90'];

export const BUCKET = {
  name: 'bucket',
  kind: 'choice',
  title: 'Ageing',
  choices: Object.fromEntries(['overdue', ...AGEING_BUCKETS].map((name) => [name, FIELDS[name].title])),
};

export const TRIP_STATUS = {
  name: 'status',
  kind: 'choice',
  title: FIELDS.status.title,
  choices: { no_voucher: 'No voucher' },
};

export const INVOICE_STATUS = {
  name: 'status',
  kind: 'choice',
  title: FIELDS.status.title,
  choices: FIELDS.status.choices,
};

export const VOUCHER_MODE = {
  name: 'mode',
  kind: 'choice',
  title: FIELDS.mode.title,
  choices: { cash: FIELDS.mode.choices.cash, bank: FIELDS.mode.choices.bank },
};

export const VOUCHER_HAS = {
  name: 'has',
  kind: 'choice',
  title: 'Deductions',
  choices: {
    tds: 'With TDS',
    diesel: 'With diesel deduction',
    mismatch: 'Not adding up',
    no_trip: 'Paying no trip',
  },
};
