import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TitledCard } from '@/components/TitledCard';
import { formatDuration } from '@/core/format/duration';
import { type SpokenCue } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { ExpandableList } from './ExpandableList';

export function CuesCard({ cues }: { cues: SpokenCue[] }): ReactElement {
  return (
    <TitledCard title={getText('runDetail.cues.title')}>
      <ExpandableList
        items={cues}
        expandTitle={getText('runDetail.cues.showAll', { count: cues.length })}
        renderItem={({ elapsedS, text }) => (
          <View style={styles.cue}>
            <AppText variant="detail" color={colors.textMuted} isTabular style={styles.time}>
              {formatDuration(elapsedS)}
            </AppText>
            <AppText variant="detail" style={styles.text}>
              {text}
            </AppText>
          </View>
        )}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  cue: { flexDirection: 'row', gap: spacing.sm },
  time: { minWidth: 44 },
  text: { flex: 1 },
});
