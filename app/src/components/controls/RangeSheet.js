import { useState } from 'react';
import { View } from 'react-native';
import { isIsoDate } from '../../../../common/dates';
import { MAX_RANGE_YEARS } from '../../../../common/limits';
import { rangeProblem } from '../../../../common/ranges';
import { t } from '../../i18n/translate';
import { layout } from '../../theme/layout';
import { rangeText } from '../../utils/dateText';
import { optionsOf } from '../../utils/text';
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
  const presets = Object.keys(period.presets);
  const isShown = ({ from, to }) => from === period.range.from && to === period.range.to;

  function choose(choice) {
    onClose();
    period.choose(choice);
  }

  return (
    <Sheet title={t('range.title')} onClose={onClose}>
      <Chips
        wraps
        label={t('range.presets')}
        options={optionsOf('range', presets)}
        value={presets.find((preset) => isShown(period.presets[preset]))}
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
        {/* A phone's picker may write dates month first, by the device's locale. */}
        {!problem && <AppText variant="small">{rangeText(draft)}</AppText>}
        {tried && problem && <Callout tone="red" message={t(`range.${problem}`)} />}
        <AppText variant="small">{t('range.limit', { years: MAX_RANGE_YEARS })}</AppText>
        <ActionButton label={t('range.apply')} onPress={() => (problem ? setTried(true) : choose(draft))} />
      </Card>
    </Sheet>
  );
}
