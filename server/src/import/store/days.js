// A date alone is parsed as midnight in UTC, where every day is equally long.
const DAY_MS = 86_400_000;

/** How many days `to` is after `from`; negative if it is before. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
