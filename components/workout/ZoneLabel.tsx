import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type PaceZone } from '@/core/pace/paceZones';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { KindDot } from './KindDot';

interface ZoneLabelProps {
  zone: PaceZone;
  isCaption?: boolean;
}

export function ZoneLabel({ zone, isCaption = false }: ZoneLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <KindDot kind={zone} />
      <AppText
        variant={isCaption ? 'caption' : 'body'}
        maxFontSizeMultiplier={1.5}
        color={isCaption ? colors.textSecondary : colors.text}
      >
        {getText(`workout.zone.${zone}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
