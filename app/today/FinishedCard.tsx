import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { MarkDoneButton } from '@/app/workoutDetail/MarkDoneButton';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { type Program } from '@/core/plan/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { CardTitle } from './CardTitle';
import { RunResult } from './RunResult';

/** The result of the race, and the way to a new goal. */
export function FinishedCard({ program: { goal, plan } }: { program: Program }): ReactElement {
  const navigation = useRootNavigation();
  const race = plan.sessions.findLast((session) => session.kind === 'race');
  const outcome = race?.status === 'done' ? 'raced' : 'unraced';
  return (
    <Card gradientColor={colors.accent}>
      <CardTitle
        title={getText(`today.finished.${outcome}Title`, {
          goal: getText(`common.goalInSentence.${goal.type}`),
        })}
        icon={outcome === 'raced' ? 'trophy' : 'flag'}
      />
      <AppText>{getText(`today.finished.${outcome}Message`)}</AppText>
      <RunResult runId={race?.runId ?? null} />
      <Button
        title={getText('common.setNewGoal')}
        onPress={() => navigation.navigate('GoalSetup')}
      />
      {race && outcome === 'unraced' && (
        <MarkDoneButton sessionId={race.id} title={getText('today.finished.markRace')} />
      )}
    </Card>
  );
}
