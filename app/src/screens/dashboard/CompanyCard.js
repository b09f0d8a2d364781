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
import { textWidth, type } from '../../theme/type';
import { rangeText, recentMoment } from '../../utils/dateText';
import { staleText } from '../../utils/failureText';
import { joinWithDots } from '../../utils/text';
import { booksSavedText } from './booksSavedText';
import Change from './Change';
import { figureText } from './figures';
import Remarks from './Remarks';
import { useComparison } from './useComparison';

const COUNTS = ['trip_count', 'trucks_used', 'drivers', 'fuel_entry_count'];
const AMOUNTS = ['fuel_spend', 'voucher_total', 'bill_total'];

const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** Three columns where they fit in `width`, and otherwise a line each. */
function Amounts({ dashboard, width }) {
  const amounts = AMOUNTS.map((field) => ({
    label: t(`dashboard.${field}`),
    value: figureText(field, dashboard),
  }));
  const widths = amounts.map(({ label, value }) =>
    Math.max(textWidth(type.small, label), textWidth(type.label, value)),
  );
  const inColumns = widths.reduce((sum, each) => sum + each) + 2 * space.gap <= width;
  return (
    <View style={inColumns ? styles.columns : styles.lines}>
      {amounts.map(({ label, value }) => (
        <View key={label} style={!inColumns && layout.spread}>
          <AppText variant="small">{label}</AppText>
          <AppText variant="label" color={palette.text} style={!inColumns && layout.amount}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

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
  const { earlier, failed, caption, remarks } = useComparison(company.id, range, query);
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
        <Remarks
          remarks={[hasOwnDates && rangeText(range), (hasOwnDates || failed) && caption, ...remarks]}
        />
        <View style={styles.income}>
          <View>
            <AppText variant="small">{t('dashboard.trip_income')}</AppText>
            <FittedFigure variant="title" value={figureText('trip_income', dashboard)} width={width} />
          </View>
          <Change field="trip_income" earlier={earlier} dashboard={dashboard} />
        </View>
        <View testID="income-bar" style={[styles.bar, { width: `${share * 100}%` }]} />
        <Amounts dashboard={dashboard} width={width} />
        <View style={styles.foot}>
          {dashboard && (
            <AppText variant="small" color={palette.text}>
              {joinWithDots(...COUNTS.map((field) => unbroken(plural(`compare.${field}`, dashboard[field]))))}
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
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  lines: { gap: space.tight },
  foot: { gap: 2, paddingTop: 6, borderTopWidth: 1, borderColor: palette.border },
});
