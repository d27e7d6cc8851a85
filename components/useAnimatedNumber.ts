import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '@/theme/motion';

/** Returns a value that grows from 0 to `target`, and then follows each change of `target`. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: motion.progressMs }));
  }, [target, value]);
  return value;
}
