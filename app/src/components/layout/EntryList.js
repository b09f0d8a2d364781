import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import ActionButton from '../controls/ActionButton';
import ListEntry from '../lists/ListEntry';
import RetryCard from '../states/RetryCard';

// A browser would take the focus from the search box whenever new results move the list.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

function NextPage({ query }) {
  if (query.moreError) return <RetryCard error={query.moreError} onRetry={query.loadMore} />;
  if (query.loadingMore)
    return <ActivityIndicator aria-label={t('state.loadingMore')} color={palette.accent} />;
  return query.hasMore && <ActionButton outlined label={t('action.more')} onPress={query.loadMore} />;
}

/** The part of a screen that scrolls: `header`, the `entries` of `query` page by page, and `footer`. */
export default function EntryList({ query, entries, header, footer, onScroll }) {
  const [pulling, setPulling] = useState(false);
  const [expandedKey, setExpandedKey] = useState(null);
  const { outdated } = query;
  const headingIndices = useMemo(
    () => entries.flatMap((entry, index) => (entry.heading ? [index] : [])),
    [entries],
  );

  // The end may be reached during a refresh or while offline, so the wish for more is kept until it is met.
  const lastKey = entries.at(-1)?.key;
  const [endReachedAt, setEndReachedAt] = useState(null);
  useEffect(() => {
    if (endReachedAt === lastKey && !query.moreError) query.loadMore();
  });

  async function pull() {
    setPulling(true);
    await query.refresh();
    setPulling(false);
  }

  const renderEntry = ({ item }) => (
    <ListEntry
      entry={item}
      outdated={outdated}
      expanded={item.key === expandedKey}
      onExpand={setExpandedKey}
    />
  );

  return (
    // Sticky headings switch early unless the list is alone in its view.
    <View style={layout.fill}>
      <FlashList
        testID="figures-list"
        tabIndex={0}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => (entry.heading ? 'heading' : 'row')}
        stickyHeaderIndices={headingIndices}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setEndReachedAt(lastKey)}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        refreshControl={<RefreshControl refreshing={pulling} onRefresh={pull} colors={[palette.accent]} />}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          <View style={styles.footer}>
            <NextPage query={query} />
            {footer}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    gap: space.gap,
  },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.gap },
});
