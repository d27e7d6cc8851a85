import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { recordSampleRun } from '@/dev/samples/recordSampleRun';
import { createProgram, findSessionOfKind } from '@/test/support/plans';

it('records a sample run that completes every step of its session', () => {
  const session = findSessionOfKind(createProgram(), 'intervals');

  const run = recordSampleRun(session, createEmptyTrainingData('km'), 1);

  expect(run.stepResults.filter((result) => result.isComplete)).toHaveLength(session.steps.length);
});
