import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';

/** The proportions of a 46 mm watch. */
const SCREEN = { width: 232, height: 278, borderRadius: 54 };
const BEZEL_WIDTH = 8;
const CASE_WIDTH = 4;

interface WatchCaseProps {
  isDimmed: boolean;
  children: ReactNode;
}

export function WatchCase({ isDimmed, children }: WatchCaseProps): ReactElement {
  return (
    <View style={styles.case}>
      <View style={[styles.sideButton, styles.crown]} />
      <View style={styles.sideButton} />
      <View role="region" aria-label="Watch" style={[styles.screen, isDimmed && styles.dimmed]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  case: {
    alignSelf: 'center',
    padding: BEZEL_WIDTH,
    borderWidth: CASE_WIDTH,
    borderRadius: SCREEN.borderRadius + BEZEL_WIDTH + CASE_WIDTH,
    borderColor: colors.inactive,
    backgroundColor: 'black',
  },
  screen: { ...SCREEN, overflow: 'hidden' },
  dimmed: { opacity: 0.7 },
  sideButton: {
    position: 'absolute',
    top: 150,
    right: -7,
    width: 6,
    height: 72,
    borderRadius: radius.bar,
    backgroundColor: colors.inactive,
  },
  crown: { top: 68, right: -14, width: 12, height: 48 },
});
