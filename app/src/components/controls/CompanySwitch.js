import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { resources } from '../../api/resources';
import { useCompany } from '../../hooks/useCompany';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n/translate';
import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { recentMoment } from '../../utils/dateText';
import AppText from '../layout/AppText';
import BrandMark from '../layout/BrandMark';
import { HeaderTitle } from '../layout/HeaderText';
import Icon from '../layout/Icon';
import Sheet from '../layout/Sheet';
import Callout from '../states/Callout';
import Tappable from './Tappable';

function CompanyPicker({ onClose }) {
  const { company, companies, chooseCompany } = useCompany();
  const { error, fetchedAt } = useResource(resources.companies());

  function pick(id) {
    onClose();
    chooseCompany(id);
  }

  return (
    <Sheet title={t('company.choose')} onClose={onClose}>
      {error && <Callout message={t('company.listOutdated', { time: recentMoment(fetchedAt) })} />}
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
  );
}

function PickerButton(props) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Tappable onPress={() => setPicking(true)} {...props} />
      {picking && <CompanyPicker onClose={() => setPicking(false)} />}
    </>
  );
}

// In a tab's header, both the mark and the company's name open the company picker.

export function CompanyMark() {
  const { company } = useCompany();
  return (
    <PickerButton aria-label={t('company.switch', { company: company.name })} style={styles.mark}>
      <BrandMark size={32} />
    </PickerButton>
  );
}

export function CompanyName() {
  const { company } = useCompany();
  return (
    // The mark is the button that a keyboard or screen reader reaches; to them the name is a heading.
    <PickerButton role="none" accessible={false} tabIndex={-1} hitSlop={{ top: 22 }} style={styles.name}>
      <HeaderTitle>{company.name}</HeaderTitle>
      <Icon name="chevron-down" size={16} color={palette.text} />
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: space.gap },
  name: { ...layout.row, ...layout.shrink, gap: space.tight, minHeight: 0, justifyContent: 'flex-start' },
  option: { ...layout.card, ...layout.row, padding: space.card },
});
