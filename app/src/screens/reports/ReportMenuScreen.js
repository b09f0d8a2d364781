import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/layout/AppText';
import Icon from '../../components/layout/Icon';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Tappable from '../../components/controls/Tappable';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { catalogue } from './catalogue';

export default function ReportMenuScreen({ navigation }) {
  return (
    <View style={layout.fill}>
      <ScreenHeader />
      <ScrollView contentContainerStyle={styles.menu}>
        {Object.entries(catalogue).map(([name, { icon }]) => (
          <Tappable key={name} onPress={() => navigation.navigate('report', { name })} style={styles.item}>
            <Icon name={icon} size={20} color={palette.accentText} />
            <View style={layout.fill}>
              <AppText variant="strong">{t(`report.${name}`)}</AppText>
              <AppText variant="small">{t(`report.${name}.answers`)}</AppText>
            </View>
            <Icon name="chevron-right" size={16} />
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: space.gutter, paddingVertical: space.wide, gap: space.gap },
  item: { ...layout.card, ...layout.row, gap: space.wide, padding: space.wide },
});
