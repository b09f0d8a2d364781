import { distinctName } from '../../../../../common/exports/rows';
import { resources } from '../../../api/resources';
import { useCompany } from '../../../hooks/useCompany';
import { useLooseFallback } from '../../../hooks/useLooseFallback';
import { t } from '../../../i18n/translate';

const LIST_OF_CHOICES = { party: 'parties', truck: 'trucks' };

export const choiceName = ({ name, reg_no: number, namesake }) =>
  distinctName({ label: name ?? number, namesake }, t);

/** The query for the parties or trucks that `filter` can narrow to. Null `params` ask for nothing. */
export function useChoices(filter, params) {
  const { company } = useCompany();
  const resource = params && resources.choices(company.id, LIST_OF_CHOICES[filter.name], params);
  return useLooseFallback(resource).query;
}

/** The name behind an id, read from the books so that no address can put another name on its figures. */
export function useChosenName(filter, id) {
  const { body, outdated } = useChoices(filter, id ? { [filter.name]: id } : null);
  if (!id) return t(`filters.${filter.name}.all`);
  const chosen = !outdated && body?.items[0];
  return chosen ? choiceName(chosen) : t(`filters.${filter.name}.one`);
}
