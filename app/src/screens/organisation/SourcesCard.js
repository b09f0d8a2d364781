import { StyleSheet, View } from 'react-native';
import AppText from '../../components/layout/AppText';
import Card from '../../components/layout/Card';
import Callout from '../../components/states/Callout';
import { useSources } from '../../hooks/useSources';
import { plural, t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';

function Source({ source }) {
  const { name, records, problem, saved_at: savedAt, imported_at: importedAt } = source;
  return (
    <View testID="source" style={styles.source}>
      <View style={layout.spread}>
        <AppText variant="label" style={layout.shrink}>
          {name}
        </AppText>
        <AppText variant="small" style={layout.amount}>
          {importedAt ? plural('source.records', records) : t('source.neverRead')}
        </AppText>
      </View>
      {importedAt && (
        <AppText variant="small">
          {t('source.times', { saved: recentMoment(savedAt), read: recentMoment(importedAt) })}
        </AppText>
      )}
      {problem && <Callout message={problem} />}
    </View>
  );
}

export default function SourcesCard({ companyId }) {
  const sources = useSources(companyId);
  if (sources.length === 0) return null;
  return (
    <Card title={t('organisation.sources')}>
      {sources.map((source) => (
        <Source key={source.name} source={source} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { gap: space.tight, paddingTop: space.gap, borderTopWidth: 1, borderColor: palette.border },
});
