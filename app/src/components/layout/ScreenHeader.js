import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany } from '../../hooks/useCompany';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import CompanySwitch from '../controls/CompanySwitch';
import HeaderText from './HeaderText';
import IconButton from '../controls/IconButton';
import LoadingBar from '../states/LoadingBar';

/** With a `title` it leads back; without one it is a tab's header, which switches the company. */
export default function ScreenHeader({ title, runningTotal, loading, children }) {
  const navigation = useNavigation();
  const { company } = useCompany();
  const { top } = useSafeAreaInsets();
  const total = runningTotal && <HeaderText highlighted>{runningTotal}</HeaderText>;
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {title ? (
          <>
            <IconButton
              icon="chevron-left"
              size={26}
              color={palette.text}
              label={t('action.back')}
              onPress={navigation.goBack}
            />
            <View style={layout.fill}>
              <HeaderText isTitle>{title}</HeaderText>
              {total || <HeaderText>{company.name}</HeaderText>}
            </View>
          </>
        ) : (
          <CompanySwitch>{total}</CompanySwitch>
        )}
        {children}
      </View>
      {loading && <LoadingBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: space.tight },
});
