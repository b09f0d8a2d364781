import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/layout/AppText';
import RowCard from '../../components/lists/RowCard';
import { useCompany } from '../../hooks/useCompany';
import { useScreenResource } from '../../hooks/useScreenResource';
import { t } from '../../i18n/translate';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { failedApart, staleText } from '../../utils/failureText';
import { BOOKS_CHECK, NOT_BILLED, OVERDUE, TO_PAY } from './attentionRows';

function useAttentionRow({ name, resource, opens, describe }, { after, thisYear }) {
  const { company } = useCompany();
  const query = useScreenResource(resource(company.id, thisYear), { after });
  const said = query.body && !query.outdated ? describe(query.body) : null;
  const row = { key: name, title: t(`attention.${name}`), opens, ...said };
  if (failedApart(query, after)) {
    const note = staleText(said && query.fetchedAt);
    return { row: { ...row, note, noteTone: 'red' }, loading: query.loading };
  }
  return { row: said && row, loading: query.loading };
}

/** What is overdue, unbilled, unpaid or wrong. It is fetched `after` the dashboard's own query. */
export default function NeedsAttention(props) {
  const states = [
    useAttentionRow(OVERDUE, props),
    useAttentionRow(NOT_BILLED, props),
    useAttentionRow(TO_PAY, props),
    useAttentionRow(BOOKS_CHECK, props),
  ];
  const rows = states.map(({ row }) => row).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="strong" role="heading" aria-level={2}>
          {t('attention.title')}
        </AppText>
        {states.some(({ loading }) => loading) && (
          <ActivityIndicator aria-label={t('state.loading')} color={palette.accent} />
        )}
      </View>
      <RowCard rows={rows} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { ...layout.spread, minHeight: 20, paddingHorizontal: 2 } });
