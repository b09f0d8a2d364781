/** The most rupees that the income-tax law lets a business pay in cash, in a day, for hiring goods vehicles. */
export const CASH_PAYMENT_LIMIT = 35000;

/** An earlier date in the books is taken for a mistyped one. */
export const EARLIEST_LIKELY_DATE = '2000-01-01';

/** The checks of the books, by key, in the order that the API lists them. `allDates` ones ignore the range. */
export const CHECKS = {
  does_not_add_up: { allDates: false },
  repeated_voucher: { allDates: false },
  repeated_trip: { allDates: false },
  large_cash: { allDates: false },
  bill_link: { allDates: false },
  odd_date: { allDates: true },
  twin_truck: { allDates: true },
  paid_without_receipt: { allDates: true },
};
