import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../../../common/format';
import PeriodStepper from '../../components/controls/PeriodStepper';
import RangeSheet from '../../components/controls/RangeSheet';
import Segments from '../../components/controls/Segments';
import AppText from '../../components/layout/AppText';
import { layout, space } from '../../theme/layout';
import { rangeText } from '../../utils/dateText';
import { optionsOf } from '../../utils/text';
import Remarks from './Remarks';

const PRESETS = ['thisMonth', 'thisYear'];
const CUSTOM = 'custom';

/** This month, this financial year or any dates, above the period's name, a `caption` and any `remarks`. */
export default function PeriodPicker({ period, caption, remarks = [] }) {
  const [choosing, setChoosing] = useState(false);
  const segment = PRESETS.includes(period.preset) ? period.preset : CUSTOM;

  return (
    <>
      <Segments
        options={optionsOf('dashboard.period', [...PRESETS, CUSTOM])}
        // iOS moves its selection at the tap, and moves it back on a cancel only if this value changes.
        value={choosing ? CUSTOM : segment}
        onChange={(value) => (value === CUSTOM ? setChoosing(true) : period.choose({ preset: value }))}
      />
      {segment === CUSTOM && <PeriodStepper period={period} />}
      <View style={styles.heading}>
        <AppText variant="strong" role="heading" aria-level={2} style={layout.shrink}>
          {segment === 'thisMonth' ? formatMonth(period.range.from) : rangeText(period.range)}
        </AppText>
        {caption && (
          <AppText variant="small" style={layout.shrink}>
            {caption}
          </AppText>
        )}
      </View>
      <Remarks remarks={remarks} style={styles.remarks} />
      {choosing && <RangeSheet period={period} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.spread, paddingHorizontal: 2 },
  remarks: { marginTop: -space.close, paddingHorizontal: 2 },
});
