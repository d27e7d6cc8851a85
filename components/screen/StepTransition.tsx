import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { motion } from '@/theme/motion';

/** Slides and fades in when it mounts. Give each step of a flow its own `key`. */
export function StepTransition({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeInRight.duration(motion.transitionMs)} style={styles.step}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
