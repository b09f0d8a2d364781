import { StyleSheet, View } from 'react-native';

// In a browser Animated renders every frame in JavaScript, just when the screen's rows need the processor.
export function sweepingView({ from, to, duration }) {
  const { sweeping } = StyleSheet.create({
    sweeping: {
      animationKeyframes: {
        from: { transform: `translateX(${from}px)` },
        to: { transform: `translateX(${to}px)` },
      },
      animationDuration: `${duration}ms`,
      animationTimingFunction: 'linear',
      animationIterationCount: 'infinite',
    },
  });
  return function SweepingView({ style }) {
    return <View style={[style, sweeping]} />;
  };
}
