import { StyleSheet, View } from 'react-native';
import ScreenHeader from '../components/layout/ScreenHeader';
import StateCard from '../components/states/StateCard';
import { useCompany } from '../hooks/useCompany';
import { t } from '../i18n/translate';
import { layout, space } from '../theme/layout';

export default function UnknownAddressScreen({ navigation, route }) {
  const { company, companies, chooseCompany } = useCompany();
  const other = companies.find(({ id }) => id === route.params.companyId && id !== company.id);
  const toDashboard = {
    label: t('address.toDashboard'),
    onPress: () => navigation.popTo('home', { screen: 'dashboard' }),
  };

  return (
    <View style={layout.fill}>
      <ScreenHeader title={t('app.name')} />
      <View style={styles.page}>
        {other ? (
          <StateCard
            icon="briefcase"
            title={t('address.otherCompany', { company: other.name })}
            actions={[
              { label: t('address.switch', { company: other.name }), onPress: () => chooseCompany(other.id) },
              toDashboard,
            ]}
          />
        ) : (
          <StateCard
            icon="compass"
            title={t('address.unknown')}
            hint={t('address.unknownHint')}
            actions={[toDashboard]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ page: { padding: space.gutter } });
