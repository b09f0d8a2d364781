import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import GroupHeading from './GroupHeading';
import RecordRow from './RecordRow';

/** One of the entries that `toEntries` makes. `onExpand` gets the key of the row to expand, or null. */
function ListEntry({ entry, outdated, expanded, onExpand }) {
  return (
    <View style={[styles.entry, entry.apart && styles.apart, outdated && styles.outdated]}>
      {entry.heading ? (
        <GroupHeading {...entry.heading} />
      ) : (
        <RecordRow
          {...entry.row}
          first={entry.first}
          last={entry.last}
          expanded={expanded}
          onExpand={(open) => onExpand(open ? entry.key : null)}
        />
      )}
    </View>
  );
}

export default memo(ListEntry);

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.gutter, backgroundColor: palette.page },
  apart: { paddingTop: space.gap },
  outdated: { ...layout.dimmed, pointerEvents: 'none' },
});
