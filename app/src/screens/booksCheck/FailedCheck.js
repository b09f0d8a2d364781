import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../common/format';
import { resources } from '../../api/resources';
import GroupHeading from '../../components/lists/GroupHeading';
import RowCard from '../../components/lists/RowCard';
import Callout from '../../components/states/Callout';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { failedApart, staleText } from '../../utils/failureText';
import { checkAdvice, checkPassed, checkTitle } from './checkText';
import { findingRow } from './findingRow';

/** A check that has found `count` things, with the first few. They are fetched `after` the counts. */
export default function FailedCheck({ check, count, period, after }) {
  const { company } = useCompany();
  const query = useScreenResource(resources.firstFindings(company.id, check, period.range), { after });
  const context = { company, thisYear: period.presets.thisYear };
  const rows = query.body?.items.map((finding) => findingRow(check, finding, context));
  // The books may have changed between the counts and these rows.
  const found = rows && !query.body.next_page ? rows.length : count;
  const showAll = {
    key: 'all',
    title: t('checks.showAll', { count: formatNumber(count) }),
    quiet: true,
    opens: ['findings', { check, ...period.range }],
  };

  return (
    <View
      testID={`check:${check}`}
      style={[styles.check, (after.outdated || query.outdated) && styles.outdated]}
    >
      <GroupHeading
        label={checkTitle(check)}
        figure={formatNumber(found)}
        note={found > 0 ? checkAdvice(check) : checkPassed(check)}
      />
      {failedApart(query, after) && <Callout tone="red" message={staleText(query.fetchedAt)} />}
      {rows && <RowCard rows={query.body.next_page ? [...rows, showAll] : rows} />}
      {!rows && !query.error && <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.close, paddingTop: space.tight },
  outdated: { ...layout.dimmed, pointerEvents: 'none' },
});
