import { FlashList } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useReadAhead } from '../../hooks/useReadAhead';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import ActionButton from '../controls/ActionButton';
import { linkOf } from '../lists/entries';
import ListEntry from '../lists/ListEntry';
import RetryCard from '../states/RetryCard';

// A browser would take the focus from the search box whenever new results move the list.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

// A browser scrolls by itself, and each scroll event has FlashList measure every row. So on the web rows are
// drawn a few at a time, and further beyond the screen.
const SCROLLING = Platform.select({
  web: { eventEveryMs: 100, drawDistance: 500 },
  default: { eventEveryMs: 16, drawDistance: 250 },
});
// Each batch of a first screen's rows is laid out and measured before the next, and the default is two rows.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
const UNANCHORED = { disabled: true };
const NONE = [];

const keyOf = (entry) => entry.key;
const typeOf = (entry) => (entry.heading ? 'heading' : 'row');

function NextPage({ query }) {
  if (query.moreError) return <RetryCard error={query.moreError} onRetry={query.loadMore} />;
  if (query.loadingMore)
    return <ActivityIndicator aria-label={t('state.loadingMore')} color={palette.accent} />;
  return query.hasMore && <ActionButton outlined label={t('action.more')} onPress={query.loadMore} />;
}

/**
 * The part of a screen that scrolls: `header`, the `entries` of `query` page by page, and `footer`.
 * It reads ahead for the rows in view, and then for the links in `leadsTo`.
 */
export default function EntryList({ query, entries, header, footer, leadsTo = NONE, onScroll }) {
  const list = useRef(null);
  const [pulling, setPulling] = useState(false);
  const [expandedKey, setExpandedKey] = useState(null);
  const { outdated } = query;
  // The rows in view get the first frame to themselves.
  const drawDistance = useDeferredValue(entries.length > 0 ? SCROLLING.drawDistance : 0, 0);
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

  const waitForRest = useReadAhead(() => {
    // A list that is closing loses its ref before the wait is called off.
    if (!list.current || !query.body || outdated || query.error) return NONE;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    const inView = entries.slice(Math.max(0, startIndex), endIndex + 1);
    return [...inView.map(linkOf).filter(Boolean), ...leadsTo];
  });

  function noteScroll({ nativeEvent }) {
    waitForRest();
    onScroll(nativeEvent.contentOffset.y);
  }

  async function pull() {
    setPulling(true);
    await query.refresh();
    setPulling(false);
  }

  const renderEntry = useCallback(
    ({ item }) => (
      <ListEntry
        entry={item}
        outdated={outdated}
        expanded={item.key === expandedKey}
        onExpand={setExpandedKey}
      />
    ),
    [expandedKey, outdated],
  );

  return (
    // Sticky headings switch early unless the list is alone in its view.
    <View style={layout.fill}>
      <FlashList
        ref={list}
        testID="figures-list"
        tabIndex={0}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={keyOf}
        getItemType={typeOf}
        stickyHeaderIndices={headingIndices}
        maintainVisibleContentPosition={UNANCHORED}
        overrideProps={FIRST_DRAW}
        drawDistance={drawDistance}
        onEndReached={() => setEndReachedAt(lastKey)}
        onEndReachedThreshold={1.5}
        onScroll={noteScroll}
        scrollEventThrottle={SCROLLING.eventEveryMs}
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
