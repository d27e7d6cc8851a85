import { type ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type PlanWeek } from '@/core/plan/planWeeks';
import { type Phase } from '@/core/plan/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

/** The name of a shorter phase takes this width from its neighbors. */
const MIN_LABEL_WIDTH = 33;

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

/** `flex` with `minWidth` would not do: Yoga adds each share to the minimum. */
function getLabelStyle(spanWidth: number): TextStyle {
  const width = Math.max(spanWidth, MIN_LABEL_WIDTH);
  return { width, flexShrink: width - MIN_LABEL_WIDTH };
}

interface PhaseAxisProps {
  weeks: PlanWeek[];
  columnWidth: number;
}

export function PhaseAxis({ weeks, columnWidth }: PhaseAxisProps): ReactElement {
  const spans = listPhaseSpans(weeks);
  return (
    <View style={styles.axis} aria-hidden>
      <View style={styles.row}>
        {spans.map(({ weekCount }, index) => (
          <View key={index} style={{ flex: weekCount }}>
            <View style={styles.line} />
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {spans.map(({ phase, weekCount }, index) => (
          <AppText
            key={index}
            variant="axis"
            color={colors.textMuted}
            allowFontScaling={false}
            isCentered
            style={getLabelStyle(weekCount * columnWidth)}
          >
            {getText(`common.phase.${phase}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { gap: spacing.xs, marginTop: 6 },
  row: { flexDirection: 'row' },
  line: { height: 2, marginHorizontal: 2, borderRadius: 1, backgroundColor: colors.inactive },
});
