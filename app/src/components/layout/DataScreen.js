import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';
import ActionButton from '../controls/ActionButton';
import Callout from '../states/Callout';
import GroupHeading from '../lists/GroupHeading';
import IconButton from '../controls/IconButton';
import RecordRow from '../lists/RecordRow';
import RetryCard from '../states/RetryCard';
import ScreenHeader from './ScreenHeader';

const NO_ENTRIES = [];
// About where the lead figure of the totals card leaves the screen.
const TOTALS_OUT_OF_SIGHT = 110;

function NextPage({ query }) {
  if (query.moreError) return <RetryCard error={query.moreError} onRetry={query.loadMore} />;
  if (query.loadingMore)
    return <ActivityIndicator aria-label={t('state.loadingMore')} color={palette.accent} />;
  return query.hasMore && <ActionButton outlined label={t('action.more')} onPress={query.loadMore} />;
}

/**
 * The frame of every screen that shows figures: header, loading bar, offline banner, retry card and
 * pull-down refresh. `children` scroll above the `entries`, `footer` below them, and `dock` stays put.
 */
export default function DataScreen({
  query,
  title,
  actions,
  runningTotal,
  entries = NO_ENTRIES,
  footer,
  dock,
  children,
}) {
  const [scrolled, setScrolled] = useState(false);
  const [expandedKey, setExpandedKey] = useState(null);
  const { bottom } = useSafeAreaInsets();
  const { body, error, offline, outdated } = query;
  const headings = useMemo(
    () => entries.flatMap((entry, index) => (entry.heading ? [index] : [])),
    [entries],
  );

  // The end may be reached during a refresh or while offline, so the wish for more is kept until it is met.
  const lastKey = entries.at(-1)?.key;
  const [endReachedAt, setEndReachedAt] = useState(null);
  useEffect(() => {
    if (endReachedAt === lastKey && !query.moreError) query.loadMore();
  });

  const renderEntry = ({ item }) => (
    <View style={[styles.entry, item.apart && styles.apart, outdated && styles.outdated]}>
      {item.heading ? (
        <GroupHeading {...item.heading} />
      ) : (
        <RecordRow
          {...item.row}
          first={item.first}
          last={item.last}
          expanded={item.key === expandedKey}
          onExpand={(open) => setExpandedKey(open ? item.key : null)}
        />
      )}
    </View>
  );

  return (
    // A tab's bar already clears the home bar; a screen on top of the tabs must do so itself.
    <View style={[layout.fill, title && { paddingBottom: bottom }]}>
      <ScreenHeader
        title={title}
        runningTotal={scrolled && !outdated && runningTotal}
        loading={query.loading}
      >
        <IconButton icon="refresh-cw" size={18} label={t('action.refresh')} onPress={query.refresh} />
        {actions}
      </ScreenHeader>
      {offline && body && (
        <Callout
          icon="cloud-off"
          message={t('offline.banner', { time: recentMoment(query.fetchedAt) })}
          style={styles.banner}
        />
      )}
      <FlashList
        testID="figures-list"
        tabIndex={0}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => (entry.heading ? 'heading' : 'row')}
        stickyHeaderIndices={headings}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => setEndReachedAt(lastKey)}
        onEndReachedThreshold={1.5}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > TOTALS_OUT_OF_SIGHT)}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl refreshing={query.pulling} onRefresh={query.pull} colors={[palette.accent]} />
        }
        ListHeaderComponent={
          <View style={styles.top}>
            {error && !(error.code === 'offline' && body) && (
              <RetryCard error={error} onRetry={query.refresh} />
            )}
            {children}
          </View>
        }
        ListFooterComponent={
          <View style={styles.bottom}>
            <NextPage query={query} />
            {footer}
          </View>
        }
      />
      {dock && <View style={styles.dock}>{dock}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingVertical: space.gap, paddingHorizontal: space.gutter },
  top: { paddingHorizontal: space.gutter, paddingTop: space.wide, paddingBottom: space.gap, gap: space.gap },
  bottom: { paddingHorizontal: space.gutter, paddingVertical: space.wide, gap: space.wide },
  entry: { paddingHorizontal: space.gutter, backgroundColor: palette.page },
  apart: { paddingTop: space.wide },
  outdated: { ...layout.dimmed, pointerEvents: 'none' },
  dock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.gap,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
});
