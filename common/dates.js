import { formatISO } from 'date-fns/formatISO';

// A business date is the text YYYY-MM-DD. It becomes a Date only for calendar arithmetic and
// pickers, at local noon, where no offset or daylight-saving change can move it to another day.

export function toCalendarDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function toIsoDate(calendarDate) {
  return formatISO(calendarDate, { representation: 'date' });
}

export function isIsoDate(text) {
  return /^[1-9]\d{3}-\d{2}-\d{2}$/.test(text) && toIsoDate(toCalendarDate(text)) === text;
}

// Building a formatter costs far more than using one, and the server asks on every request.
const formatters = new Map();

export function todayIn(timeZone, now) {
  if (!formatters.has(timeZone)) {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...fields }));
  }
  const [month, day, year] = formatters.get(timeZone).format(now).match(/\d+/g);
  return `${year}-${month}-${day}`;
}
