import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** Makes a view that moves sideways `from` one offset `to` another, again and again. */
export function sweepingView({ from, to, duration }) {
  return function SweepingView({ style }) {
    const [translateX] = useState(() => new Animated.Value(from));

    useEffect(() => {
      const timing = { toValue: to, duration, easing: Easing.linear, useNativeDriver: true };
      const sweep = Animated.loop(Animated.timing(translateX, timing));
      sweep.start();
      return () => sweep.stop();
    }, [translateX]);

    return <Animated.View style={[style, { transform: [{ translateX }] }]} />;
  };
}
