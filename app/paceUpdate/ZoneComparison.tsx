import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/list/ListGroup';
import { QuantityText } from '@/components/QuantityText';
import { SpacedRow } from '@/components/SpacedRow';
import { ZoneLabel } from '@/components/workout/ZoneLabel';
import { getPaceRangeQuantity } from '@/core/format/pace';
import { formatQuantity, type Units } from '@/core/format/units';
import { getPaceRange, PACE_ZONES, type PaceZone } from '@/core/pace/paceZones';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';

interface ZoneComparisonProps {
  /** Null stands for the estimated paces. */
  oldSeconds: number | null;
  newSeconds: number;
  units: Units;
}

/** The pace range of each zone for two 5K times. */
export function ZoneComparison({
  oldSeconds,
  newSeconds,
  units,
}: ZoneComparisonProps): ReactElement {
  const { isNarrow } = useWindowLayout();

  function renderZone(zone: PaceZone): ReactElement {
    const oldRange = getPaceRangeQuantity(getPaceRange(zone, oldSeconds), units);
    const newRange = getPaceRangeQuantity(getPaceRange(zone, newSeconds), units);
    const label = getText('paceUpdate.zoneLabel', {
      zone: getText(`workout.zone.${zone}`),
      oldRange: oldRange.value,
      newRange: formatQuantity(newRange),
    });
    return (
      <SpacedRow key={zone} accessible role="group" aria-label={label} style={styles.row}>
        <ZoneLabel zone={zone} />
        <View style={isNarrow ? styles.stackedRanges : styles.inlineRanges}>
          {oldSeconds !== newSeconds && (
            <AppText variant="caption" color={colors.textMuted} isTabular>
              {oldRange.value}
            </AppText>
          )}
          <QuantityText variant="button" isTabular {...newRange} />
        </View>
      </SpacedRow>
    );
  }

  return <ListGroup>{PACE_ZONES.map(renderZone)}</ListGroup>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  inlineRanges: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  stackedRanges: { flexGrow: 1, alignItems: 'flex-end' },
});
