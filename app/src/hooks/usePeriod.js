import { useMemo } from 'react';
import { isAllowedRange, presetRanges } from '../../../common/ranges';
import { useCompany } from './useCompany';
import { oneOf, useRouteParams } from './useRouteParams';

/** The route parameters that hold a period: the name of a preset, or two dates. */
export const periodParamsIn = ({ period, from, to }) => ({ period, from, to });

/**
 * The screen's period, kept in its route. `choose` takes `{ preset }` or `{ from, to }`. A preset
 * follows the calendar and the active company's financial year.
 */
export function usePeriod(defaultPreset = 'thisMonth') {
  const { company, today } = useCompany();
  const [{ period, from, to }, setParams] = useRouteParams();
  const yearStart = company.fy_start_month;

  return useMemo(() => {
    const presets = presetRanges(today, yearStart);
    const choose = (choice) => setParams({ period: choice.preset, from: choice.from, to: choice.to });
    if (isAllowedRange({ from, to })) return { range: { from, to }, presets, choose };
    const preset = oneOf(Object.keys(presets), period, defaultPreset);
    return { preset, range: presets[preset], presets, choose };
  }, [defaultPreset, from, period, setParams, to, today, yearStart]);
}
