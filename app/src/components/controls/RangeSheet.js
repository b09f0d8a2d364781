import { useState } from 'react';
import { View } from 'react-native';
import { isIsoDate } from '../../../../common/dates';
import { rangeProblem } from '../../../../common/ranges';
import { t } from '../../i18n/translate';
import { layout } from '../../theme/layout';
import { rangeText } from '../../utils/dateText';
import ActionButton from './ActionButton';
import AppText from '../layout/AppText';
import Callout from '../states/Callout';
import Card from '../layout/Card';
import Chips from './Chips';
import DayField from './DayField';
import Sheet from '../layout/Sheet';

export default function RangeSheet({ period, onClose }) {
  const [draft, setDraft] = useState(period.range);
  const [tried, setTried] = useState(false);
  const problem =
    isIsoDate(draft.from) && isIsoDate(draft.to) ? rangeProblem(draft.from, draft.to) : 'incomplete';

  function choose(choice) {
    onClose();
    period.choose(choice);
  }

  return (
    <Sheet title={t('range.title')} onClose={onClose}>
      <Chips
        label={t('range.presets')}
        options={Object.keys(period.presets).map((value) => ({ value, label: t(`range.${value}`) }))}
        value={period.preset}
        onChange={(preset) => choose({ preset })}
      />
      <Card title={t('range.custom')}>
        {['from', 'to'].map((end) => (
          <View key={end} style={layout.spread}>
            <AppText>{t(`range.${end}`)}</AppText>
            <DayField
              label={t(`range.${end}`)}
              value={draft[end]}
              onChange={(day) => setDraft((before) => ({ ...before, [end]: day }))}
            />
          </View>
        ))}
        {/* A picker may write dates month first, by the device's locale. */}
        {!problem && <AppText variant="small">{rangeText(draft)}</AppText>}
        {tried && problem && <Callout tone="red" message={t(`range.${problem}`)} />}
        <ActionButton label={t('range.apply')} onPress={() => (problem ? setTried(true) : choose(draft))} />
      </Card>
    </Sheet>
  );
}
