import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import GroupHeading from './GroupHeading';
import RecordRow from './RecordRow';

function ExpandableRow({ entryKey, onExpand, ...row }) {
  const toggle = () => onExpand(row.expanded ? null : entryKey);
  return <RecordRow onPress={row.facts && toggle} {...row} />;
}

// A row is plain data, so it is drawn again only when it reads differently, and not on every refresh.
const readsTheSame = (before, after) =>
  before.onPress === after.onPress && JSON.stringify(before) === JSON.stringify(after);

const MemoisedRow = memo(ExpandableRow, readsTheSame);

/** One of the entries that `toEntries` makes. `onExpand` gets the key of the row to expand, or null. */
function ListEntry({ entry, outdated, expanded, onExpand }) {
  // A row's own key is for RowCard; here the list has one for each entry.
  const { key, ...row } = entry.heading ? {} : entry.toRow(entry.item);
  return (
    <View style={[styles.entry, entry.apart && styles.apart, outdated && styles.outdated]}>
      {entry.heading ? (
        <GroupHeading {...entry.heading} style={styles.heading} />
      ) : (
        <MemoisedRow
          {...row}
          entryKey={entry.key}
          first={entry.first}
          last={entry.last}
          expanded={expanded}
          onExpand={onExpand}
        />
      )}
    </View>
  );
}

export default memo(ListEntry);

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.gutter, backgroundColor: palette.page },
  heading: { paddingTop: space.tight, paddingBottom: space.close },
  apart: { paddingBottom: space.gap },
  outdated: { ...layout.dimmed, pointerEvents: 'none' },
});
