import { useMemo } from 'react';
import { isAllowedRange, presetRanges } from '../../../common/ranges';
import { useCompany } from './useCompany';
import { oneOf, useRouteParams } from './useRouteParams';

/** The route parameters that hold a period: the name of a preset, or two dates. */
export const periodParamsIn = ({ period, from, to }) => ({ period, from, to });

/** The `range` that a route's parameters stand for, with its `preset` if it has one, and all the `presets`. */
export function periodIn({ period, from, to }, { company, today }, defaultPreset = 'thisMonth') {
  const presets = presetRanges(today, company.fy_start_month);
  if (isAllowedRange({ from, to })) return { range: { from, to }, presets };
  const preset = oneOf(Object.keys(presets), period, defaultPreset);
  return { preset, range: presets[preset], presets };
}

/**
 * The screen's period, kept in its route. `choose` takes `{ preset }` or `{ from, to }`. A preset
 * follows the calendar and the active company's financial year.
 */
export function usePeriod(defaultPreset) {
  const books = useCompany();
  const [{ period, from, to }, setParams] = useRouteParams();

  return useMemo(
    () => ({
      ...periodIn({ period, from, to }, books, defaultPreset),
      choose: (choice) => setParams({ period: choice.preset, from: choice.from, to: choice.to }),
    }),
    [books, defaultPreset, from, period, setParams, to],
  );
}
