import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAllowedRange, steppedRange } from '../../../../common/ranges';
import { useCompany } from '../../hooks/useCompany';
import { t } from '../../i18n/translate';
import { drawnBehind, drawnHeight, outline, overhang, radius, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { periodName, rangeText } from '../../utils/dateText';
import AppText from '../layout/AppText';
import IconButton from './IconButton';
import RangeSheet from './RangeSheet';
import Tappable from './Tappable';

function Arrow({ period, step, icon, label }) {
  const range = steppedRange(period.range, step);
  return (
    <View style={styles.arrow}>
      <IconButton
        repeatable
        icon={icon}
        size={16}
        label={label}
        disabled={!isAllowedRange(range)}
        onPress={() => period.choose(range)}
      />
    </View>
  );
}

/** Arrows that step the period by its own length, around its name, which opens the range sheet. */
export function PeriodControl({ period }) {
  const { company } = useCompany();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.control}>
      <View style={styles.outline} />
      <Arrow period={period} step={-1} icon="chevron-left" label={t('range.previous')} />
      <Tappable
        aria-label={t('range.change', { range: rangeText(period.range) })}
        onPress={() => setChoosing(true)}
        style={styles.name}
      >
        <AppText variant="label" color={palette.accentText} style={styles.text}>
          {periodName(period.range, company.fy_start_month)}
        </AppText>
      </Tappable>
      <Arrow period={period} step={1} icon="chevron-right" label={t('range.next')} />
      {choosing && <RangeSheet period={period} onClose={() => setChoosing(false)} />}
    </View>
  );
}

/** The period's control in a row of its own. */
export default function PeriodStepper({ period }) {
  return (
    <View style={styles.row}>
      <PeriodControl period={period} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...overhang(drawnHeight.control), flexDirection: 'row' },
  control: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1 },
  outline: {
    ...outline,
    ...drawnBehind(drawnHeight.control),
    borderRadius: radius.control,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  // The name runs under the blank edges of the arrows' targets.
  arrow: { zIndex: 1 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    marginHorizontal: -space.gap,
    paddingVertical: space.tight,
  },
  text: { textAlign: 'center' },
});
