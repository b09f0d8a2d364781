export const serial = (prefix, number) => `${prefix}-${String(number).padStart(3, '0')}`;

/** Sorts trips into lots by `keyOf`, and dates the lots in order over `days`, ending on the last. */
export function lotsOf(driven, keyOf, days) {
  const lots = new Map();
  for (const trip of driven) {
    const key = keyOf(trip);
    if (key) (lots.get(key) ?? lots.set(key, []).get(key)).push(trip);
  }
  return [...lots].map(([key, trips], i) => ({
    key,
    trips,
    rows: trips.map((trip) => trip.row),
    date: days[Math.ceil(((i + 1) * days.length) / lots.size) - 1],
  }));
}
