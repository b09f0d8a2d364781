import { sql } from 'kysely';
import { compactText } from '../../../../common/text.js';
import { createLookups } from './searchLookups.js';
import { exactTerm, readSearchText, searchedAmount, searchedPhone, wordTerms } from './searchTerms.js';

/** The columns that a loose search compares with an amount. */
const AMOUNTS = {
  trip: ['freight'],
  bill: ['gross', 'net'],
  invoice: ['total'],
  voucher: ['gross', 'net'],
};

function anyOf(conditions) {
  const present = conditions.filter(Boolean);
  return present.length > 0 ? sql`(${sql.join(present, sql` or `)})` : sql`false`;
}

/** Finds the whole search in one of the `places` that a kind of row has for a term. */
function exactMatcher(text) {
  const whole = exactTerm(text);
  return async (places) => anyOf(await places(whole));
}

/** Also finds each word in any of those places, or the search's amount in one of `amountColumns`. */
function looseMatcher(text) {
  const matchExactly = exactMatcher(text);
  const words = wordTerms(text);
  if (words.length === 0) return matchExactly;

  const amount = searchedAmount(text);
  // Only a phone number that has lost its prefix can match exactly where its words do not.
  const phone = searchedPhone(text);
  const hasPrefix = phone !== null && phone !== compactText(text);

  return async (places, amountColumns = []) => {
    const everyWord = [];
    for (const word of words) everyWord.push(anyOf(await places(word)));
    return anyOf([
      sql`(${sql.join(everyWord, sql` and `)})`,
      hasPrefix && (await matchExactly(places)),
      ...amountColumns.map((column) => amount && sql`${sql.ref(column)} = ${amount}::numeric`),
    ]);
  };
}

/**
 * The SQL conditions that `q` stands for, by the kind of row that they search, or undefined for a blank `q`.
 * Each is whole: joining two with `or` would miss a loose search whose words are spread over both.
 */
export function readSearch(trx, owned, q, match) {
  const text = readSearchText(q);
  if (!text) return undefined;

  const matching = match === 'loose' ? looseMatcher(text) : exactMatcher(text);
  const by = createLookups(trx, owned);
  const tripText = async (term) => [term.inRecord, await by.truck(term), await by.party(term)];

  return {
    trip: () => matching(tripText, AMOUNTS.trip),
    bill: () => matching(async (term) => [term.inRecord, await by.party(term)], AMOUNTS.bill),
    invoice: () =>
      matching(async (term) => [term.inRecord, term.inInvoiceContact, await by.party(term)], AMOUNTS.invoice),
    voucher: () => matching(async (term) => [term.inRecord, await by.paidTruck(term)], AMOUNTS.voucher),
    fuel: () => matching(async (term) => [await by.pump(term), await by.truck(term)]),

    truck: () => matching(async (term) => [await by.truck(term)]),
    party: () => matching(async (term) => [await by.party(term)]),
    destination: () => matching(async (term) => [await by.destination(term)]),
    owner: (key) => matching(async (term) => [await by.owner(term, key)]),

    debt: () => matching(async (term) => [term.inNumber, await by.party(term)], AMOUNTS.invoice),
    unpaidTrip: (ownerKey) =>
      matching(async (term) => [...(await tripText(term)), await by.owner(term, ownerKey)], AMOUNTS.trip),
    cashReceipt: () => matching(async (term) => [await by.party(term), by.invoiceNumber(term)]),
    cashVoucher: () => matching((term) => [term.inRecord], AMOUNTS.voucher),
    ledgerInvoice: () => matching((term) => [term.inNumber], AMOUNTS.invoice),
    ledgerReceipt: () => matching((term) => [by.invoiceNumber(term)]),

    truckChoice: () => matching((term) => [term.inTruck]),
    partyChoice: () => matching((term) => [term.inRecord, term.inText(sql`contact`), term.inPartyContact]),
  };
}
