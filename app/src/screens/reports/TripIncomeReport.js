import Report from './Report';

/** A day's trips need neither a period to choose nor their month's heading. */
const asOneDay = (report) => ({
  ...report,
  period: undefined,
  layout: { ...report.layout, group: undefined },
});

export default function TripIncomeReport({ report }) {
  return <Report report={report.params.drill ? asOneDay(report) : report} />;
}
