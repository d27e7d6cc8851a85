import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatMeasuredDistance } from '@/core/format/distance';
import { getPaceQuantity } from '@/core/format/pace';
import { METERS_PER_UNIT } from '@/core/format/units';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { workoutKindStyles } from '@/theme/workoutKinds';

const SAMPLE_PACE_SECONDS_PER_KM = 324;

function CueBubble({ text, style }: { text: string; style: ViewStyle }): ReactElement {
  return (
    <View style={[styles.bubble, style]}>
      <Icon name="volume-high" size={16} color={colors.accent} />
      <AppText variant="unit" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

export function WatchIllustration(): ReactElement {
  const units = useAppSelector(selectUnits);
  const { isShort } = useWindowLayout();
  const pace = getPaceQuantity(SAMPLE_PACE_SECONDS_PER_KM, units);
  return (
    <View style={styles.container} aria-hidden>
      <Svg width="100%" height="100%" viewBox="-1 -1 2 2" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="watchGlow">
            <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={1} fill="url(#watchGlow)" />
      </Svg>
      {!isShort && (
        <CueBubble text={getText('onboarding.welcome.firstCue')} style={styles.firstBubble} />
      )}
      <View style={styles.watch}>
        <AppText variant="overline" color={workoutKindStyles.tempo.color} allowFontScaling={false}>
          {getText('workout.kind.tempo')}
        </AppText>
        <AppText variant="display" color={colors.accent} allowFontScaling={false}>
          {pace.value}
        </AppText>
        <AppText variant="caption" color={colors.textMuted} allowFontScaling={false}>
          {pace.unit}
        </AppText>
        <AppText variant="heading" allowFontScaling={false} style={styles.distance}>
          {formatMeasuredDistance(3 * METERS_PER_UNIT[units], units)}
        </AppText>
        <View style={styles.crown} />
      </View>
      {!isShort && (
        <CueBubble text={getText('onboarding.welcome.secondCue')} style={styles.secondBubble} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  watch: {
    width: 152,
    height: 180,
    justifyContent: 'center',
    paddingLeft: 18,
    borderRadius: 44,
    borderWidth: 5,
    borderColor: colors.inactive,
    backgroundColor: colors.background,
  },
  distance: { marginTop: spacing.sm },
  crown: {
    position: 'absolute',
    top: 36,
    right: -11,
    width: 8,
    height: 30,
    borderRadius: 3,
    backgroundColor: colors.inactive,
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstBubble: { alignSelf: 'flex-end' },
  secondBubble: { alignSelf: 'flex-start' },
});
