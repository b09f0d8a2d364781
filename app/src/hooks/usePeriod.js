import { presetRanges } from '../../../common/ranges';
import { useChoice } from './useChoice';
import { useCompany } from './useCompany';

/**
 * A choice is `{ preset }` or `{ from, to }`. A preset is resolved on each render, so it follows
 * the calendar and the active company's financial year.
 */
export function usePeriod([choice, choose]) {
  const { company, today } = useCompany();
  const presets = presetRanges(today, company.fy_start_month);
  return { preset: choice.preset, range: presets[choice.preset] ?? choice, presets, choose };
}

export const useSharedPeriod = (name) => usePeriod(useChoice(`${name}Period`, { preset: 'thisMonth' }));
