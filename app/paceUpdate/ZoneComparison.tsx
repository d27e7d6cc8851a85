import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/list/ListGroup';
import { SpacedRow } from '@/components/SpacedRow';
import { ZoneLabel } from '@/components/workout/ZoneLabel';
import { getPaceRangeQuantity } from '@/core/format/pace';
import { formatQuantity, type Units } from '@/core/format/units';
import { getPaceRange, PACE_ZONES, type PaceZone } from '@/core/pace/paceZones';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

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
  function renderZone(zone: PaceZone): ReactElement {
    const oldRange = getPaceRangeQuantity(getPaceRange(zone, oldSeconds), units);
    const newRange = getPaceRangeQuantity(getPaceRange(zone, newSeconds), units);
    const label = translate('paceUpdate.zoneLabel', {
      zone: translate(`workout.zone.${zone}`),
      oldRange: oldRange.value,
      newRange: formatQuantity(newRange),
    });
    return (
      <SpacedRow key={zone} accessible role="group" aria-label={label} style={styles.row}>
        <ZoneLabel zone={zone} />
        <SpacedRow style={styles.ranges}>
          {oldSeconds !== newSeconds && (
            <AppText variant="caption" color={colors.textMuted} isTabular>
              {oldRange.value}
            </AppText>
          )}
          <AppText variant="button" isTabular>
            {newRange.value}
            <AppText variant="unit" color={colors.textSecondary}>{` ${newRange.unit}`}</AppText>
          </AppText>
        </SpacedRow>
      </SpacedRow>
    );
  }

  return <ListGroup>{PACE_ZONES.map(renderZone)}</ListGroup>;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  ranges: { flexShrink: 1, alignItems: 'baseline' },
});
