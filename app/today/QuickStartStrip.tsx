import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/list/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { KindTile } from '@/components/workout/KindTile';
import {
  createQuickStartWorkout,
  QUICK_START_KINDS,
  type QuickStartKind,
} from '@/core/workout/quickStart';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectFiveKSeconds } from '@/store/training/trainingSlice';
import { selectNoWatchReason } from '@/store/watch/selectWatchStatus';
import { sendWorkoutToWatch } from '@/store/watch/sendWorkoutToWatch';
import { spacing } from '@/theme/spacing';

export function QuickStartStrip(): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const hasWatch = useAppSelector(selectNoWatchReason) === null;

  // The Quick Start screen shows the result of the request, or why there is no watch.
  function startWorkout(kind: QuickStartKind): void {
    if (hasWatch) dispatch(sendWorkoutToWatch(createQuickStartWorkout(kind, fiveKSeconds), null));
    navigation.navigate('QuickStart');
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={getText('quickStart.title')}
        detail={
          <TextButton
            title={getText('quickStart.seeAll')}
            onPress={() => navigation.navigate('QuickStart')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {QUICK_START_KINDS.map((kind) => (
          <Card key={kind} onPress={() => startWorkout(kind)} style={styles.card}>
            <KindTile kind={kind} />
            <AppText variant="label">{getText(`workout.kind.${kind}`)}</AppText>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  scroller: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, paddingRight: spacing.lg },
});
