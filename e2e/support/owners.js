/** The amounts of a voucher with no deductions. */
export const paidInFull = (amount) => ({ gross: amount, tds: 0, diesel_deduction: 0, net: amount });

/**
 * An owner with two vouchers in December, two unpaid trips and diesel from November on, beside another
 * payee. Every trip is for Konkan Cement, at a rate of 777 and a freight of 7,770.
 */
export async function patilTransport(books) {
  const trip = (fields) => books.trip({ party: 'Konkan Cement', rate: 777, freight: 7770, ...fields });
  const hired = (fields) => trip({ owner: 'Patil Transport', ...fields });

  const earlier = await books.voucher({
    voucher_no: 'PV-208',
    date: '2026-12-24',
    gross: 18000,
    tds: 180,
    diesel_deduction: 6000,
    net: 11820,
  });
  const later = await books.voucher({ date: '2026-12-30', payee_pan: 'AAAPZ0000A' });
  await hired({ date: '2026-11-25', challan_no: '4401', hire: 18000, voucher_id: earlier.id });
  await hired({ date: '2026-12-18', challan_no: '4471', hire: 10500, voucher_id: later.id });
  await hired({ date: '2026-12-21', challan_no: '4502', hire: 9500, voucher_id: later.id });
  await hired({ date: '2026-12-28', challan_no: '4510', hire: 11000, advance: 2000 });
  await hired({ date: '2027-01-02', challan_no: '4520', hire: 9500, advance: 1000 });
  await books.fuel({ date: '2026-11-25', amount: 1400, litres: 15 });
  await books.fuel({ date: '2026-12-18', amount: 13200, litres: 140 });

  const other = await books.voucher({ voucher_no: 'PV-210', date: '2026-12-28', payee: 'Khan Roadways' });
  await trip({ date: '2026-12-20', truck: 'KA 22 C 4410', voucher_id: other.id });
  await trip({ date: '2026-12-29', truck: 'KA 22 C 4410' });
  await books.fuel({ date: '2026-12-20', truck: 'KA 22 C 4410' });
}
