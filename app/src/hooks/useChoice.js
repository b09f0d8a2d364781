import { createContext, useContext } from 'react';

export const ChoicesContext = createContext(null);

/** Like useState, but shared by name between screens, and kept through a company switch. */
export function useChoice(name, initial) {
  const [choices, setChoices] = useContext(ChoicesContext);
  return [choices[name] ?? initial, (value) => setChoices((before) => ({ ...before, [name]: value }))];
}
