import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompany } from '../../hooks/useCompany';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import AppText from '../layout/AppText';
import BrandMark from '../layout/BrandMark';
import HeaderText from '../layout/HeaderText';
import Icon from '../layout/Icon';
import Sheet from '../layout/Sheet';
import Tappable from './Tappable';

/** The company's name in a tab's header, and the picker that it opens. */
export default function CompanySwitch({ children }) {
  const { company, companies, chooseCompany } = useCompany();
  const [picking, setPicking] = useState(false);

  function pick(id) {
    setPicking(false);
    chooseCompany(id);
  }

  return (
    <>
      <Tappable
        aria-label={t('company.switch', { company: company.name })}
        onPress={() => setPicking(true)}
        style={styles.switch}
      >
        <BrandMark size={32} />
        <View style={layout.shrink}>
          <View style={styles.name}>
            <HeaderText isTitle>{company.name}</HeaderText>
            <Icon name="chevron-down" color={palette.text} />
          </View>
          {children}
        </View>
      </Tappable>
      {picking && (
        <Sheet title={t('company.choose')} onClose={() => setPicking(false)}>
          {companies.map(({ id, name }) => (
            <Tappable
              key={id}
              role="radio"
              aria-checked={id === company.id}
              onPress={() => pick(id)}
              style={styles.option}
            >
              <AppText variant="strong" style={layout.fill}>
                {name}
              </AppText>
              {id === company.id && <Icon name="check" color={palette.accentText} />}
            </Tappable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { ...layout.row, flex: 1, justifyContent: 'flex-start', paddingLeft: space.wide },
  name: { ...layout.row, gap: space.tight },
  option: { ...layout.card, ...layout.row, padding: space.card },
});
