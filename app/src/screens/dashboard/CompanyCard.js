import { StyleSheet, View } from 'react-native';
import Tappable from '../../components/controls/Tappable';
import AppText from '../../components/layout/AppText';
import FittedFigure from '../../components/layout/FittedFigure';
import Icon from '../../components/layout/Icon';
import SourceNotice from '../../components/states/SourceNotice';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useSources } from '../../hooks/useSources';
import { plural, t } from '../../i18n/translate';
import { BORDER_WIDTH, layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { rangeText, recentMoment } from '../../utils/dateText';
import { staleText } from '../../utils/failureText';
import { joinWithDots } from '../../utils/text';
import { booksSavedText } from './booksSavedText';
import Change from './Change';
import { figureText } from './figures';
import { useComparison } from './useComparison';

const COUNTS = ['trip_count', 'trucks_used', 'drivers', 'fuel_entry_count'];
const AMOUNTS = ['fuel_spend', 'voucher_total', 'bill_total'];

function Freshness({ company, query }) {
  const sources = useSources(company.id);
  if (query.error) {
    return (
      <AppText variant="tag" color={palette.red}>
        {staleText(query.fetchedAt)}
      </AppText>
    );
  }
  const updated =
    query.body && !query.outdated && t('state.updated', { time: recentMoment(query.fetchedAt) });
  return (
    <AppText variant="small">
      {updated ? joinWithDots(updated, booksSavedText(sources)) : t('state.loading')}
    </AppText>
  );
}

/** One company's eight figures. `share`, from 0 to 1, is its trip income beside the highest. */
export default function CompanyCard({ company, query, range, hasOwnDates, share, onPress }) {
  const width = useContentWidth() - 2 * (space.wide + BORDER_WIDTH);
  const { earlier, failed, caption } = useComparison(company.id, range, query);
  const dashboard = query.body;
  return (
    <View testID="company" style={styles.card}>
      <Tappable onPress={onPress} style={[styles.content, query.outdated && layout.dimmed]}>
        <View style={layout.row}>
          <AppText variant="strong" style={layout.fill}>
            {company.name}
          </AppText>
          <Icon name="chevron-right" size={16} />
        </View>
        {(hasOwnDates || failed) && (
          <AppText variant="small">{joinWithDots(hasOwnDates && rangeText(range), caption)}</AppText>
        )}
        <View style={styles.income}>
          <View>
            <AppText variant="small">{t('dashboard.trip_income')}</AppText>
            <FittedFigure variant="title" value={figureText('trip_income', dashboard)} width={width} />
          </View>
          <Change field="trip_income" earlier={earlier} dashboard={dashboard} />
        </View>
        <View style={[styles.bar, { width: `${share * 100}%` }]} />
        <View style={layout.spread}>
          {AMOUNTS.map((field) => (
            <View key={field}>
              <AppText variant="small">{t(`dashboard.${field}`)}</AppText>
              <AppText variant="strong">{figureText(field, dashboard)}</AppText>
            </View>
          ))}
        </View>
        <View style={styles.foot}>
          {dashboard && (
            <AppText variant="small" color={palette.text}>
              {joinWithDots(...COUNTS.map((field) => plural(`compare.${field}`, dashboard[field])))}
            </AppText>
          )}
          <Freshness company={company} query={query} />
        </View>
      </Tappable>
      <SourceNotice companyId={company.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.card, overflow: 'hidden' },
  content: { padding: space.wide, gap: 6 },
  income: { ...layout.spread, alignItems: 'flex-end' },
  bar: { height: 3, borderRadius: 2, backgroundColor: palette.accent },
  foot: { gap: 2, paddingTop: 6, borderTopWidth: 1, borderColor: palette.border },
});
