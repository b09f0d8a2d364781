import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { COLUMN_WIDTH } from '../../theme/layout';
import { palette } from '../../theme/palette';

const RUNNER_WIDTH = 160;

export default function LoadingBar() {
  const [position] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = {
      toValue: 1,
      duration: 1100,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    };
    const sweep = Animated.loop(Animated.timing(position, timing));
    sweep.start();
    return () => sweep.stop();
  }, [position]);

  const translateX = position.interpolate({
    inputRange: [0, 1],
    outputRange: [-RUNNER_WIDTH / 2, COLUMN_WIDTH],
  });
  return (
    <View accessible role="progressbar" aria-label={t('state.loading')} style={styles.track}>
      <Animated.View style={[styles.runner, { transform: [{ translateX }] }]} />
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
