import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../../hooks/useCompany';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import FailureBanner from '../states/FailureBanner';
import RetryCard from '../states/RetryCard';
import SourceNotice from '../states/SourceNotice';
import EntryList from './EntryList';
import ScreenHeader from './ScreenHeader';

const NONE = [];
// About where the lead figure of the totals card leaves the screen.
const TOTALS_OUT_OF_SIGHT = 90;

/** A screen is as old as the oldest reply on it. Null while it shows another search's or range's. */
function oldestFetch(queries) {
  if (queries.some(({ outdated }) => outdated)) return null;
  const times = queries.map(({ fetchedAt }) => fetchedAt).filter(Boolean);
  return times.sort()[0] ?? null;
}

/**
 * The frame of every screen that shows figures. Their time, and any failure to refresh them, stay in
 * view above the list. `query` gives the `entries`, and `others` are any further queries that the screen
 * draws. `children` scroll above the entries, `footer` below them, and `dock` stays put.
 * `leadsTo` lists the links, besides those of its rows, that are worth reading ahead.
 */
export default function DataScreen({
  query,
  others = NONE,
  title,
  subtitle,
  afterTime,
  actions,
  runningTotal,
  entries = NONE,
  footer,
  dock,
  leadsTo,
  ofSeveralCompanies,
  children,
}) {
  const { company } = useCompany();
  const [scrolled, setScrolled] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const queries = [query, ...others];
  const fetchedAt = query.body ? oldestFetch(queries) : null;

  return (
    // A tab's bar already clears the home bar; a screen on top of the tabs must do so itself.
    <View style={[layout.fill, title && { paddingBottom: bottom }]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        runningTotal={scrolled && fetchedAt && runningTotal}
        fetchedAt={fetchedAt}
        afterTime={afterTime}
        loading={queries.some(({ loading }) => loading)}
        onRefresh={query.refresh}
      >
        {actions}
      </ScreenHeader>
      {fetchedAt && <FailureBanner queries={queries} fetchedAt={fetchedAt} onRetry={query.refresh} />}
      {!ofSeveralCompanies && <SourceNotice companyId={company.id} />}
      <EntryList
        query={query}
        entries={entries}
        onScroll={(offset) => setScrolled(offset > TOTALS_OUT_OF_SIGHT)}
        header={
          <>
            {query.error && !query.body && <RetryCard error={query.error} onRetry={query.refresh} />}
            {children}
          </>
        }
        footer={footer}
        leadsTo={leadsTo}
      />
      {dock && <View style={styles.dock}>{dock}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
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
