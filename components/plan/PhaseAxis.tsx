import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type PlanWeek } from '@/core/plan/planWeeks';
import { type Phase } from '@/core/plan/schema';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

/** A phase that is narrower than this has no room for its name. */
const MIN_LABELLED_WIDTH = 30;

interface PhaseSpan {
  phase: Phase;
  weekCount: number;
}

function listPhaseSpans(weeks: PlanWeek[]): PhaseSpan[] {
  const spans: PhaseSpan[] = [];
  for (const { phase } of weeks) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.phase === phase) lastSpan.weekCount += 1;
    else spans.push({ phase, weekCount: 1 });
  }
  return spans;
}

interface PhaseAxisProps {
  weeks: PlanWeek[];
  columnWidth: number;
}

export function PhaseAxis({ weeks, columnWidth }: PhaseAxisProps): ReactElement {
  return (
    <View style={styles.axis} aria-hidden>
      {listPhaseSpans(weeks).map(({ phase, weekCount }, index) => (
        <View key={index} style={{ flex: weekCount }}>
          <View style={styles.line} />
          <View
            style={[styles.label, weekCount * columnWidth < MIN_LABELLED_WIDTH && styles.hidden]}
          >
            <AppText variant="axis" color={colors.textMuted} isCentered>
              {translate(`common.phase.${phase}`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 6 },
  line: { height: 2, marginHorizontal: 2, borderRadius: 1, backgroundColor: colors.inactive },
  label: { width: 48, alignSelf: 'center', marginTop: spacing.xs },
  hidden: { opacity: 0 },
});
