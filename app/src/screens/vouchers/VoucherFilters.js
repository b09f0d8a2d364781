import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/controls/ActionButton';
import AppText from '../../components/layout/AppText';
import Chips from '../../components/controls/Chips';
import Icon from '../../components/layout/Icon';
import Sheet from '../../components/layout/Sheet';
import Tappable from '../../components/controls/Tappable';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { joinWithDots, optionsOf } from '../../utils/text';

export const NO_FILTERS = { mode: '', has: '' };

const OPTIONS = {
  mode: optionsOf('filter.mode', ['', 'cash', 'bank']),
  has: optionsOf('filter.has', ['', 'tds', 'diesel', 'mismatch']),
};

export const filtersText = ({ mode, has }) =>
  joinWithDots(mode && t(`filter.mode.${mode}`), has && t(`filter.has.${has}`));

/** A chip that names the filters in force, so that narrowed totals are never taken for the whole. */
export default function VoucherFilters({ filters, onChange }) {
  const [open, setOpen] = useState(false);
  const inForce = filtersText(filters);
  return (
    <>
      <Tappable
        aria-label={joinWithDots(t('filter.title'), inForce)}
        onPress={() => setOpen(true)}
        style={[styles.chip, inForce && styles.inForce]}
      >
        <Icon name="sliders" size={16} color={inForce ? palette.accentText : palette.muted} />
        {Boolean(inForce) && (
          <AppText variant="label" color={palette.accentText} style={layout.shrink}>
            {inForce}
          </AppText>
        )}
      </Tappable>
      {open && (
        <Sheet title={t('filter.title')} onClose={() => setOpen(false)}>
          {Object.entries(OPTIONS).map(([name, options]) => (
            <Chips
              key={name}
              label={t(`filter.${name}`)}
              options={options}
              value={filters[name]}
              onChange={(value) => onChange({ ...filters, [name]: value })}
            />
          ))}
          <ActionButton label={t('action.done')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { ...layout.control, ...layout.row, paddingHorizontal: space.gap, maxWidth: '100%' },
  inForce: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});
