import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { filterCopyKey } from '../../../../../common/reports/filters';
import { t } from '../../../i18n/translate';
import { layout, space } from '../../../theme/layout';
import { palette } from '../../../theme/palette';
import { optionsOf } from '../../../utils/text';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import Sheet from '../../layout/Sheet';
import ActionButton from '../ActionButton';
import Chips from '../Chips';
import Tappable from '../Tappable';
import ChoiceList from './ChoiceList';
import { directionText, fallsAtFirst, sortTitle } from './sortText';
import { useChosenName } from './useChoices';

function TitledChips(props) {
  return (
    <View style={styles.section}>
      <AppText variant="small">{props.label}</AppText>
      <Chips wraps {...props} />
    </View>
  );
}

function ChoiceFilter({ listing, filter }) {
  const copyKey = filterCopyKey(filter.name);
  return (
    <TitledChips
      label={t(copyKey)}
      options={[{ value: '', label: t('filters.all') }, ...optionsOf(copyKey, Object.keys(filter.choices))]}
      value={listing.params[filter.name] ?? ''}
      onChange={(value) => listing.setParams({ [filter.name]: value })}
    />
  );
}

function IdFilter({ listing, filter, onPick }) {
  const id = listing.params[filter.name];
  const name = useChosenName(filter, id);
  return (
    <Tappable onPress={() => onPick(filter)} style={styles.picker}>
      <AppText>{t(filterCopyKey(filter.name))}</AppText>
      <AppText variant="strong" color={id ? palette.accentText : palette.muted} style={styles.chosen}>
        {name}
      </AppText>
      <Icon name="chevron-right" size={16} />
    </Tappable>
  );
}

function SortChoices({ listing }) {
  const { sort } = listing;
  const fallsFirst = fallsAtFirst(listing.layout, sort.key);
  const direction = (falls) => ({
    value: falls,
    label: directionText(listing.layout, { key: sort.key, falls }),
  });
  return (
    <>
      <TitledChips
        label={t('sort.by')}
        options={listing.layout.sorts.map((key) => ({ value: key, label: sortTitle(listing.layout, key) }))}
        value={sort.key}
        onChange={(key) => sort.set({ key, falls: fallsAtFirst(listing.layout, key) })}
      />
      <TitledChips
        label={t('sort.direction')}
        options={[direction(fallsFirst), direction(!fallsFirst)]}
        value={sort.falls}
        onChange={(falls) => sort.set({ key: sort.key, falls })}
      />
    </>
  );
}

/** A listing's sort and its `filters`. Each choice takes effect at once. */
export default function FilterSheet({ title, listing, filters = [], onClose }) {
  const [picking, setPicking] = useState(null);
  const ofKind = (kind) => filters.filter((filter) => filter.kind === kind);

  // The same sheet turns to the choices: iOS cannot present a second one while the first is leaving.
  if (picking) {
    return (
      <Sheet title={t(`filters.${picking.name}.choose`)} onClose={onClose}>
        <ChoiceList listing={listing} filter={picking} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {ofKind('id').map((filter) => (
        <IdFilter key={filter.name} listing={listing} filter={filter} onPick={setPicking} />
      ))}
      {ofKind('choice').map((filter) => (
        <ChoiceFilter key={filter.name} listing={listing} filter={filter} />
      ))}
      {listing.sort && <SortChoices listing={listing} />}
      <ActionButton label={t('action.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.close },
  picker: { ...layout.control, ...layout.row, paddingHorizontal: space.card, paddingVertical: space.close },
  chosen: { flex: 1, textAlign: 'right' },
});
