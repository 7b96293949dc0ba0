import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { classes } from './classes';

/** A pulsing block, sized by its classes. Reanimated holds it still when motion is reduced. */
export function Skeleton({ className }: { className: string }) {
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={pulse}>
      <View className={classes('bg-hairline', !className.includes('rounded') && 'rounded-chip', className)} />
    </Animated.View>
  );
}
