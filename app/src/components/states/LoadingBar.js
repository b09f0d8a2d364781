import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { COLUMN_WIDTH } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { sweepingView } from './sweepingView';

const RUNNER_WIDTH = 160;

const Runner = sweepingView({ from: -RUNNER_WIDTH / 2, to: COLUMN_WIDTH, duration: 1100 });

export default function LoadingBar() {
  return (
    <View accessible role="progressbar" aria-label={t('state.loading')} style={styles.track}>
      <Runner style={styles.runner} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    overflow: 'hidden',
    backgroundColor: palette.accentTint,
  },
  runner: { width: RUNNER_WIDTH, height: 3, backgroundColor: palette.accent },
});
