export const reports = {
  // Each report has the question that it answers, the name of its lead figure, and what its search looks in.
  'report.account.answers': 'What is each party’s balance, and its statement?',
  'report.account.lead': 'Closing balance',
  'report.account.search': 'Party',

  'report.bill-register.answers': 'Which bills were raised, day by day?',
  'report.bill-register.lead': 'Net billed',
  'report.bill-register.search': 'Number or party',

  'report.cash.answers': 'What cash came in and went out?',
  'report.cash.lead': 'Recorded cash balance',
  'report.cash.search': 'Party, payee, pump',

  'report.destination.answers': 'Where did we carry, and at what rates?',
  'report.destination.lead': 'Freight',
  'report.destination.search': 'Destination',

  'report.diesel.answers': 'How much diesel, by truck or by pump?',
  'report.diesel.lead': 'Diesel',
  'report.diesel.search': 'Truck or pump',

  'report.trip-income.answers': 'What freight did each day earn?',
  'report.trip-income.lead': 'Trip income',
  'report.trip-income.search': 'Truck, party, slip…',

  'report.loading-slip.answers': 'What did each slip weigh?',
  'report.loading-slip.lead': 'Net weight',
  'report.loading-slip.search': 'Truck, party, slip…',

  'report.pending-challan.answers': 'Which trips are not billed yet?',
  'report.pending-challan.lead': 'Freight not billed',
  'report.pending-challan.search': 'Truck, party, slip…',

  'report.outstanding.answers': 'Who owes what, and for how long?',
  'report.outstanding.lead': 'Outstanding',
  'report.outstanding.search': 'Party or invoice number',

  'report.transport-summary.answers': 'What did each truck carry and earn?',
  'report.transport-summary.lead': 'Freight',
  'report.transport-summary.search': 'Truck',

  'report.receiptFor': 'Receipt for {invoice}',
  'report.receiptOnAccount': 'Receipt on account',
  'report.by': 'Grouping',
  'report.by.truck': 'By truck',
  'report.by.pump': 'By pump',
  'report.rateSpread': 'Lowest rate {lowest} · Highest {highest}',
  'report.noSlip': 'No slip',
  'report.allBilled': 'Every trip has been billed',
  'report.allPaid': 'Nothing is outstanding',
  'report.bucket.all': 'All',
  'report.bucket.not_due': 'Not due',
  'report.bucket.days_1_30': '1–30',
  'report.bucket.days_31_60': '31–60',
  'report.bucket.days_61_90': '61–90',
  'report.bucket.days_over_90': '90+',
  'report.daysOverdue.one': '1 day overdue',
  'report.daysOverdue.other': '{count} days overdue',
  'report.due': 'Due {date}',
  'report.paidOf': 'Paid {paid} of {total}',
  'report.on_account': 'Received on account, not set off: {amount}',
  'report.overpaid': 'Credit on overpaid invoices, not set off: {amount}',
  'report.allEntries': 'All entries of {name}',
  'report.call': 'Call {party}',
  'report.remind': 'Remind {party}',
};
