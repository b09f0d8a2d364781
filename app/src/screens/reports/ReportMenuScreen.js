import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/layout/AppText';
import Icon from '../../components/layout/Icon';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Tappable from '../../components/controls/Tappable';
import { useOpen } from '../../hooks/useOpen';
import { periodParamsIn } from '../../hooks/usePeriod';
import { useReadAhead } from '../../hooks/useReadAhead';
import { textParams, useRouteParams } from '../../hooks/useRouteParams';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { iconOf, MENU_REPORTS } from './menu';

/** The period of the report that was last opened from this menu, for the next report to start with. */
function useLastPeriod(navigation) {
  const [params, setParams] = useRouteParams();

  useEffect(
    () =>
      navigation.getParent().addListener('state', ({ data }) => {
        const [home, opened] = data.state.routes;
        const tab = home.state?.routes[home.state.index];
        if (tab?.name !== 'reports' || opened?.name !== 'report') return;
        const period = periodParamsIn(textParams(opened.params));
        if (Object.entries(period).some(([name, value]) => value !== params[name])) setParams(period);
      }),
    [navigation, params, setParams],
  );

  return periodParamsIn(params);
}

export default function ReportMenuScreen({ navigation }) {
  const open = useOpen();
  const period = useLastPeriod(navigation);
  const linkTo = (name) => ['report', { name, ...period }];
  useReadAhead(() => MENU_REPORTS.map(linkTo));
  return (
    <View style={layout.fill}>
      <ScreenHeader />
      <ScrollView contentContainerStyle={styles.menu}>
        <View style={styles.card}>
          {MENU_REPORTS.map((name, index) => (
            <Tappable
              key={name}
              onPress={open(linkTo(name))}
              style={[styles.item, index > 0 && styles.ruled]}
            >
              <Icon name={iconOf(name)} size={20} color={palette.accentText} />
              <View style={layout.fill}>
                <AppText variant="strong">{t(`report.${name}`)}</AppText>
                <AppText variant="small">{t(`report.${name}.answers`)}</AppText>
              </View>
              <Icon name="chevron-right" size={16} />
            </Tappable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

// All ten fit a small phone, and share out the room of a taller one.
const styles = StyleSheet.create({
  menu: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.gap },
  card: { ...layout.card, flexGrow: 1, paddingHorizontal: space.card },
  item: { ...layout.row, flexGrow: 1, gap: space.wide, paddingVertical: space.close },
  ruled: { borderTopWidth: 1, borderColor: palette.border },
});
