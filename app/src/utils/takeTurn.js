const lastTurns = new Map();

/** Runs `work` once all earlier work of the same name has ended, well or badly. */
export function takeTurn(name, work) {
  const turn = (lastTurns.get(name) ?? Promise.resolve()).then(work, work);
  lastTurns.set(name, turn);
  return turn;
}
