/**
 * @typedef {object} Field
 * @property {'date' | 'text' | 'number' | 'mode' | 'status'} type
 * @property {string[]} headers What offices call its column, besides the field's own name. The template
 *   uses the first.
 * @property {string[]} vagueHeaders Headers that mean this field only where no column has a plainer one.
 * @property {{ header: string, field: string }} [beside] A vague header that needs another field's column.
 * @property {'money' | 'weight' | 'litres' | 'quantity' | 'rate' | 'price' | 'percent'} [measure] What a
 *   number counts. A weight is in tonnes and a rate is per tonne; a price is per anything.
 * @property {number} [places] A number's decimal places in its table.
 * @property {number} [digits] The most digits that its table holds before the point.
 * @property {boolean} [creditIsNegative] Dr and Cr are its sign, not only the side of the ledger.
 * @property {string[]} [values] The modes that its table holds.
 * @property {boolean} [nullable] Missing is null, where other fields have zero or blank text.
 * @property {boolean} [sheetOnly] It is read to work out something else, and rows do not hold it.
 */

/**
 * @typedef {object} Kind
 * @property {string} title Its sheet's name in the template.
 * @property {string[]} titleWords Words that say this kind in the name of a sheet or file.
 * @property {Record<string, Field>} fields
 * @property {string[][]} required One field of each list needs a column or a set value.
 * @property {string} [mainAmount] An amount that may be left out, but is more likely under an unknown header.
 * @property {string[]} names The fields that make a row a record even when it has no date.
 */

const list = (words) => (words ? words.split(/,\s+/) : []);

function fieldOf(traits) {
  return (headers, vagueHeaders) => ({ ...traits, headers: list(headers), vagueHeaders: list(vagueHeaders) });
}

const MONEY = { type: 'number', measure: 'money', places: 2, digits: 14 };

const date = fieldOf({ type: 'date' });
const text = fieldOf({ type: 'text' });
const status = fieldOf({ type: 'status' });
const mode = fieldOf({ type: 'mode', values: ['cash', 'bank'] });
const money = fieldOf(MONEY);
const debt = fieldOf({ ...MONEY, creditIsNegative: true });
const weight = fieldOf({ type: 'number', measure: 'weight', places: 3, digits: 12 });
const litres = fieldOf({ type: 'number', measure: 'litres', places: 3, digits: 12 });
const quantity = fieldOf({ type: 'number', measure: 'quantity', places: 3, digits: 12 });
const rate = fieldOf({ type: 'number', measure: 'rate', places: 4, digits: 10 });
const price = fieldOf({ type: 'number', measure: 'price', places: 4, digits: 10 });
const percent = fieldOf({ type: 'number', measure: 'percent', places: 4, digits: 10 });
const nullable = (field) => ({ ...field, nullable: true });
// Away from a tare weight, "Gross" and "Net" are as likely to be rupees.
const besideTare = (header, field) => ({ ...field, beside: { header, field: 'tare_wt' } });
const sheetOnly = (field) => ({ ...field, sheetOnly: true });

// Short forms (No, Amt, Wt, Qty, Dt, Vch, Inv) match their long ones, so each header is listed one way.
const TRUCK = text(
  `Truck No, Vehicle No, Lorry No, Vehicle, Lorry, Gadi No, Gaadi No, Vehicle Reg No,
   Vehicle Registration No, Motor Vehicle No, Tanker No, Trailer No, Tipper No`,
  'Reg No, Registration No',
);
const PARTY_HEADERS = 'Party Name, Customer, Customer Name, Consignor, Consignor Name, Client, Client Name';
const PARTY = text(
  `${PARTY_HEADERS}, Billing Party, Billed To, Bill To, Received From`,
  'Particulars, Name, Account, Account Name, Ledger, Ledger Name, Buyer, Buyer Name, Receiver Name',
);
const MODE = mode(
  `Mode, Payment Mode, Pay Mode, Receipt Mode, Payment Method, Cash/Bank, Bank/Cash, Cash/Credit,
   Credit/Cash, Cash/Cheque`,
  'Payment Type, Paid By, Paid Via, Method',
);
const STATUS = sheetOnly(status('Status', 'Trip Status, LR Status, Voucher Status, Receipt Status'));
const INVOICE_NO = text('Invoice No, Invoice, Tax Invoice No, Against Invoice', 'Bill No, Against Bill');
const tax = (name, others) => money(`${name}, ${name} Amount, Output ${name}, ${others}`);

/** @type {Record<string, Kind>} */
export const KINDS = {
  trips: {
    title: 'Trips',
    titleWords: list('trip, lr, lorry receipt, bilty, challan, dispatch, despatch, loading, consignment'),
    required: [['date'], ['truck'], ['party']],
    mainAmount: 'freight',
    names: ['truck', 'party'],
    fields: {
      date: date(
        'Date, LR Date, Trip Date, Indent Date',
        'Loading Date, Challan Date, GR Date, GCN Date, Bilty Date, Dispatch Date, Booking Date',
      ),
      truck: TRUCK,
      party: text(`${PARTY_HEADERS}, Billing Party`, 'Account Name, Particulars'),
      driver: text('Driver, Driver Name'),
      destination: text(
        'Destination, To, Location, Destination Location',
        'To Place, To City, To Station, To Location, Unloading Point, Delivery Place, Station, Place',
      ),
      material: text('Material, Material Name', 'Goods, Commodity, Product, Product Name, Item, Item Name'),
      gross_wt: besideTare('Gross', weight('Gross Weight, Loaded Weight')),
      tare_wt: weight('Tare Weight, Empty Weight, Tare'),
      net_wt: besideTare(
        'Net',
        weight('Net Weight, Weight', 'Quantity, Net Quantity, Actual Weight, Tonnage, Tonnes, Tons, MT'),
      ),
      challan_no: text(
        'Challan No, Challan, LR No, GCN No',
        'LR, GR No, CN No, DC No, Bilty No, Consignment No, Docket No',
      ),
      slip_no: text('Slip No, Ticket No, Slip, Loading Slip, Loading Slip No', 'Weighment Slip No, RST No'),
      rate: rate('Rate, Freight Rate', 'Party Rate, Freight'),
      freight: money(
        'Freight, Fare, Revenue, Freight Amount, Freight Charges',
        `Amount, Total Freight, Party Freight, Basic Freight, Frt, Bhada, Bhaada, Total Bhada, Trip Amount,
         Total Amount, Total`,
      ),
      advance: money('Advance, Advance Amount, Advance Paid', 'Trip Advance, Cash Advance'),
      owner: nullable(
        text('Truck Owner, Transporter Name, Transporter, Owner Name, Vehicle Owner, Lorry Owner'),
      ),
      hire: nullable(money('Lorry Hire, Truck Hire, Vehicle Hire, Hire Amount, Hire Charges')),
      bill_no: text('Bill No, Freight Bill No'),
      bill_date: nullable(date('Bill Date')),
      voucher_no: text('Voucher No, Payment Voucher No, PV No', 'Voucher'),
      status: STATUS,
    },
  },
  fuel: {
    title: 'Fuel',
    titleWords: list('fuel, diesel, hsd'),
    required: [['date'], ['truck'], ['amount'], ['mode']],
    names: ['truck'],
    fields: {
      date: date('Date, Fuel Date, Filling Date', 'Slip Date, Bill Date, Transaction Date'),
      truck: TRUCK,
      pump: text(
        'Pump Name, Petrol Pump, Diesel Pump, Fuel Pump, Fuel Station, Filling Station',
        'Station, Bunk, Vendor, Supplier',
      ),
      litres: litres(
        'Litres, HSD, Quantity, Diesel Quantity, HSD Quantity, Fuel Quantity',
        'Diesel, Fuel, Volume',
      ),
      amount: money(
        'Amount, Diesel Amount, Fuel Amount, HSD Amount, Fuel Cost, Diesel Cost',
        'Total, Total Amount, Bill Amount, Net Amount, Value, Cost, Diesel, Fuel, HSD',
      ),
      mode: { ...MODE, values: ['cash', 'credit'] },
      status: STATUS,
    },
  },
  vouchers: {
    title: 'Vouchers',
    titleWords: list('voucher, payment'),
    required: [['date'], ['payee'], ['gross', 'net'], ['mode']],
    mainAmount: 'net',
    names: ['payee'],
    fields: {
      date: date('Date, Voucher Date, Payment Date', 'Paid On'),
      voucher_no: text(
        'Voucher No, Voucher, PV No, Payment Voucher No',
        'Payment No, Voucher/Bill No, Vr No, V No',
      ),
      payee: text(
        'Paid To, Payee Name',
        `Party, Party Name, Name, Particulars, Account, Account Name, Beneficiary, Beneficiary Name, Owner,
         Owner Name, Truck Owner, Transporter, Transporter Name`,
      ),
      payee_pan: nullable(text('PAN, PAN No, PAN Card, PAN Card No, PAN/IT No')),
      gross: money(
        'Gross Amount',
        'Amount, Total Amount, Lorry Hire, Hire, Freight, Bhada, Total Bhada, Debit, Debit Amount',
      ),
      tds: money('TDS Amount, TDS Deducted, TDS Deduction, Less TDS'),
      diesel_deduction: money(
        'Diesel Deduction, Diesel, Diesel Amount, Diesel Deducted, Less Diesel, Fuel Deduction',
        'Diesel Advance, HSD Amount',
      ),
      net: money(
        'Net Paid, Net Amount, Net Payable, Net Payment, Net Amount Paid',
        'Amount Paid, Paid Amount, Paid, Amount',
      ),
      mode: MODE,
      status: STATUS,
    },
  },
  bills: {
    title: 'Bills',
    titleWords: list('bill'),
    required: [['date'], ['bill_no'], ['party'], ['gross', 'net']],
    mainAmount: 'net',
    names: ['party'],
    fields: {
      date: date('Date, Bill Date'),
      bill_no: text('Bill No, Freight Bill No', 'Bill, Invoice No, Voucher No, Voucher/Bill No'),
      party: PARTY,
      quantity: weight('Quantity', 'Total Quantity, Weight, Net Weight, Total Weight, Tonnes'),
      rate: rate('Rate, Freight Rate'),
      gross: money('Gross Amount', 'Amount, Bill Amount, Freight, Freight Amount, Total, Total Amount'),
      deductions: money('Deductions, Deduction, Deduction Amount, Total Deductions, Less Deductions', 'Less'),
      net: money('Net Amount, Net Bill Amount, Net Payable, Net Receivable', 'Amount, Bill Amount'),
      status: sheetOnly(status('Status', 'Bill Status')),
    },
  },
  invoices: {
    title: 'Invoices',
    titleWords: list('invoice, sale, sales voucher'),
    required: [['date'], ['invoice_no'], ['party'], ['taxable', 'total']],
    mainAmount: 'total',
    names: ['party'],
    fields: {
      date: date('Invoice Date', 'Bill Date, Voucher Date'),
      invoice_no: text('Invoice No, Invoice, Tax Invoice No', 'Bill No, Voucher No, Voucher/Bill No'),
      party: PARTY,
      due_date: nullable(date('Due Date, Due On, Payment Due Date')),
      contact: text('Contact, Contact No, Phone, Phone No, Mobile, Mobile No'),
      status: status('Status', 'Invoice Status, Billing Status, Bill Status'),
      taxable: money(
        'Taxable Value, Taxable Amount',
        'Assessable Value, Basic Amount, Sub Total, Sale Amount, Value, Freight, Freight Amount, Amount',
      ),
      cgst: tax('CGST', 'Central Tax, Central Tax Amount'),
      sgst: tax('SGST', 'State Tax, State Tax Amount, SGST/UTGST, UTGST, State/UT Tax'),
      igst: tax('IGST', 'Integrated Tax, Integrated Tax Amount'),
      total: money(
        'Total, Total Amount, Invoice Total, Invoice Value, Invoice Amount, Total Invoice Value, Grand Total',
        'Amount, Gross Total, Net Amount, Bill Amount, Total Value, Debit, Debit Amount',
      ),
      paid: nullable(
        money('Paid, Paid Amount, Amount Paid, Received, Amount Received, Received Amount, Payment Received'),
      ),
      balance: sheetOnly(
        debt(
          'Balance, Balance Amount, Balance Due, Outstanding, Outstanding Amount',
          'Pending, Pending Amount, Amount Due, Due Amount',
        ),
      ),
    },
  },
  'invoice-lines': {
    title: 'Invoice lines',
    titleWords: list('invoice line item, invoice line, invoice item, line item'),
    required: [['invoice_no'], ['description'], ['amount']],
    names: ['invoice_no', 'description'],
    fields: {
      invoice_no: INVOICE_NO,
      description: text(
        'Description, Item Description, Goods Description, Service Description',
        'Particulars, Item, Item Name, Item Details, Service',
      ),
      hsn: text('HSN, HSN Code, HSN/SAC, HSN/SAC Code, SAC, SAC Code'),
      quantity: quantity('Quantity', 'Weight'),
      rate: price('Rate', 'Price, Unit Price'),
      amount: money('Amount, Line Amount', 'Taxable Value, Taxable Amount, Value'),
      gst_rate: percent('GST Rate, Tax Rate', 'GST, IGST Rate'),
      status: STATUS,
    },
  },
  receipts: {
    title: 'Receipts',
    titleWords: list('receipt, collection, receipt voucher, payment received, payments received'),
    required: [['date'], ['party'], ['amount'], ['mode']],
    names: ['party'],
    fields: {
      date: date('Date, Receipt Date', 'Received On, Received Date, Payment Date, Voucher Date'),
      party: PARTY,
      amount: money(
        'Amount, Amount Received, Received Amount, Receipt Amount',
        'Received, Credit, Credit Amount',
      ),
      mode: MODE,
      invoice_no: INVOICE_NO,
      status: STATUS,
    },
  },
};
