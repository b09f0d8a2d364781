export const TODAY = '2027-01-06';

/** A new company, and functions that write its records with SQL as the desktop would. */
export async function newBooks(server, name, details) {
  async function insert(table, row) {
    const columns = Object.keys(row);
    const places = columns.map((column, index) => `$${index + 1}`);
    const [created] = await server.sql(
      `insert into ${table} (${columns}) values (${places}) returning *`,
      Object.values(row),
    );
    return created;
  }

  const profile = {
    address: 'Plot 4, Transport Nagar\nPune 411044',
    phone: '020 5550 0100',
    email: 'office@example.com',
  };
  const company = await insert('companies', {
    name,
    ...profile,
    gstin: '27AAAAA0000A1Z5',
    pan: 'AAAAA0000A',
    ...details,
  });
  const add = (table, row) => insert(table, { company_id: company.id, ...row });
  const dated = (table, row) => add(table, { date: TODAY, ...row });

  const known = new Map();
  async function idOf(table, row) {
    const key = table + Object.values(row)[0];
    if (!known.has(key)) known.set(key, (await add(table, row)).id);
    return known.get(key);
  }
  const truckId = (regNo = 'MH 12 AB 1234') => idOf('trucks', { reg_no: regNo });
  const partyId = (party = 'Shree Logistics') => idOf('parties', { name: party, contact: '98765 43210' });

  return {
    ...company,
    partyId,
    // By default a trip is 10 t, and a whole-rupee freight fixes its rate.
    trip: async ({ truck, party, driver, freight = 10000, ...trip } = {}) =>
      dated('trips', {
        truck_id: await truckId(truck),
        party_id: await partyId(party),
        driver_id: driver ? await idOf('drivers', { name: driver }) : null,
        ...{ destination: 'Nashik', material: 'Cement', challan_no: 'C-1', slip_no: 'S-1', advance: 0 },
        ...{ gross_wt: 18, tare_wt: 8, net_wt: 10, rate: trip.rate ?? `${freight}e-1`, freight, ...trip },
      }),
    fuel: async ({ truck, ...entry } = {}) =>
      dated('fuel_entries', {
        truck_id: await truckId(truck),
        pump: 'Highway Fuels',
        litres: 50,
        amount: 4600,
        mode: 'cash',
        ...entry,
      }),
    voucher: (voucher) =>
      dated('vouchers', {
        voucher_no: 'PV-212',
        payee: 'Patil Transport',
        gross: 20000,
        tds: 200,
        diesel_deduction: 5000,
        net: 14800,
        mode: 'bank',
        ...voucher,
      }),
    bill: async ({ party, ...bill } = {}) =>
      dated('bills', {
        bill_no: 'B-7',
        party_id: await partyId(party),
        quantity: 10,
        rate: 1000,
        gross: 10000,
        deductions: 250,
        net: 9750,
        ...bill,
      }),
    billTrip: (bill, trip) =>
      insert('bill_trips', {
        bill_id: bill.id,
        trip_id: trip.id,
        quantity: trip.net_wt,
        rate: trip.rate,
        amount: trip.freight,
      }),
    invoice: async ({ party = 'Shree Logistics', total = 50000, ...invoice } = {}) =>
      dated('invoices', {
        ...{
          invoice_no: 'INV-104',
          due_date: '2027-02-05',
          party_id: await partyId(party),
          customer_name: party,
        },
        ...{
          contact: '98765 43210',
          status: 'billed',
          taxable: total,
          cgst: 0,
          sgst: 0,
          igst: 0,
          total,
          paid: 0,
          ...invoice,
        },
      }),
    invoiceLine: (invoice, line) =>
      insert('invoice_lines', { invoice_id: invoice.id, hsn: '996511', gst_rate: 5, ...line }),
    receipt: async ({ party, ...receipt }) =>
      dated('receipts', { party_id: await partyId(party), mode: 'bank', ...receipt }),
  };
}

/** The specification's invoice: non-billed, with two lines and GST within the state. */
export async function invoice104(books, overrides) {
  const invoice = await books.invoice({
    status: 'non_billed',
    taxable: 20000,
    cgst: 500,
    sgst: 500,
    total: 21000,
    ...overrides,
  });
  await books.invoiceLine(invoice, {
    description: 'Freight Pune to Nashik',
    quantity: 24,
    rate: 500,
    amount: 12000,
  });
  await books.invoiceLine(invoice, {
    description: 'Freight Pune to Satara',
    quantity: 20,
    rate: 400,
    amount: 8000,
  });
  return invoice;
}

/** The specification's voucher, paying two trips of the month before. */
export async function voucher212(books, overrides) {
  const voucher = await books.voucher(overrides);
  const paid = { voucher_id: voucher.id, party: 'Konkan Cement', rate: 500 };
  const trips = [
    await books.trip({
      ...paid,
      date: '2026-12-18',
      destination: 'Pune',
      challan_no: '4471',
      gross_wt: 32,
      net_wt: 24,
      freight: 12000,
      advance: 2000,
    }),
    await books.trip({
      ...paid,
      date: '2026-12-21',
      challan_no: '4502',
      gross_wt: 30,
      net_wt: 22,
      freight: 11000,
      advance: 1000,
    }),
  ];
  return { voucher, trips };
}
