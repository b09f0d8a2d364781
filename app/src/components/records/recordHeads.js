import { t } from '../../i18n/translate';
import { fieldText, joinWithDots, labelled, unlessZero } from '../../utils/text';

export const tripTitle = (trip) => joinWithDots(trip.reg_no, trip.destination) || t('field.type.trip');

export const tripNumbers = (trip) => joinWithDots(labelled('challan_no', trip), labelled('slip_no', trip));

/** A bill's or a voucher's gross says nothing when it is the net, which the row leads with. */
export const grossUnlessNet = (record) => (record.gross === record.net ? '' : labelled('gross', record));

const HEADS = {
  trip: (trip) => ({ title: tripTitle(trip), figure: unlessZero('freight', trip) || '' }),
  bill: (bill) => ({ title: bill.party_name, figure: fieldText('net', bill) }),
  invoice: (invoice) => ({
    title: invoice.customer_name.trim() || invoice.party_name,
    figure: fieldText('total', invoice),
  }),
  voucher: (voucher) => ({ title: voucher.payee, figure: fieldText('net', voucher) }),
};

export const recordLink = (type, id) => [type, { id }];

export const linkedRow = (type, { id }) => ({ key: id, isRecord: true, opens: recordLink(type, id) });

/** The first line of the row of a trip, bill, invoice or voucher, and where it leads. */
export const recordHead = (type, record) => ({ ...linkedRow(type, record), ...HEADS[type](record) });
