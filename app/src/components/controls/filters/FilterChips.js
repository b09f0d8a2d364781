import { filterCopyKey } from '../../../../../common/reports/filters';
import { t } from '../../../i18n/translate';
import Chip from '../Chip';
import { WrappingChips } from '../Chips';
import { sortText } from './sortText';
import { useChosenName } from './useChoices';

function RemovableChip({ label, onRemove }) {
  return (
    <Chip
      look="tinted"
      icon="x"
      label={label}
      aria-label={t('filters.remove', { label })}
      onPress={onRemove}
    />
  );
}

function IdChip({ filter, value, onRemove }) {
  return <RemovableChip label={useChosenName(filter, value)} onRemove={onRemove} />;
}

function ChoiceChip({ filter, value, onRemove }) {
  return <RemovableChip label={t(`${filterCopyKey(filter.name)}.${value}`)} onRemove={onRemove} />;
}

/**
 * A chip for each filter in force and for a chosen sort, so that a part of the books is never taken for
 * the whole. `except` names the parameters that the screen shows in controls of its own.
 */
export default function FilterChips({ listing, except = [] }) {
  const { layout, params, sort, narrowedBy, setParams } = listing;
  const filters = narrowedBy.filter(({ name }) => !except.includes(name));
  const isSorted = Boolean(params.sort) && !except.includes('sort');
  if (filters.length === 0 && !isSorted) return null;

  return (
    <WrappingChips label={t('filters.inForce')}>
      {filters.map((filter) => {
        const FilterChip = filter.kind === 'id' ? IdChip : ChoiceChip;
        const remove = () => setParams({ [filter.name]: '' });
        return <FilterChip key={filter.name} filter={filter} value={params[filter.name]} onRemove={remove} />;
      })}
      {isSorted && <RemovableChip label={sortText(layout, sort)} onRemove={() => setParams({ sort: '' })} />}
    </WrappingChips>
  );
}
