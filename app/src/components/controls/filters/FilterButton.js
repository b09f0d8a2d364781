import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { drawnBehind, drawnHeight, outline, radius, TOUCH_SIZE } from '../../../theme/layout';
import { palette } from '../../../theme/palette';
import Icon from '../../layout/Icon';
import Tappable from '../Tappable';
import FilterSheet from './FilterSheet';

const INSET = (TOUCH_SIZE - drawnHeight.control) / 2;

/** Opens whatever filters and sorts a `listing` declares. With none, there is no button. */
export default function FilterButton({ listing }) {
  const [isOpen, setOpen] = useState(false);
  const { filters, sort, narrowedBy } = listing;
  if (filters.length === 0 && !sort) return null;

  const isNarrowed = narrowedBy.length > 0;
  const title = t(sort ? 'filters.andSort' : 'filters.title');

  return (
    <>
      <Tappable aria-label={title} onPress={() => setOpen(true)} style={styles.button}>
        <View style={[styles.outline, isNarrowed && styles.narrowed]} />
        <Icon name="sliders" size={16} color={isNarrowed ? palette.accentText : palette.text} />
      </Tappable>
      {isOpen && (
        <FilterSheet title={title} listing={listing} filters={filters} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginHorizontal: -INSET },
  outline: {
    ...outline,
    ...drawnBehind(drawnHeight.control),
    left: INSET,
    right: INSET,
    borderRadius: radius.control,
  },
  narrowed: { borderColor: palette.accent, backgroundColor: palette.accentTint },
});
