import { screen } from '@testing-library/react-native';
import { unpackTrainingData } from '@/core/sync/syncDocument';
import { createTestServices } from '@/test/support/createTestServices';
import { readStoredState } from '@/test/support/launchStore';
import { pairWatch } from '@/test/support/pairWatch';
import { recordPhoneMessages } from '@/test/support/phoneEvents';
import { createProgram, findSessionOn } from '@/test/support/plans';
import { pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';
import { createStep } from '@/test/support/workouts';

const TODAY = '2027-01-11';

const program = createProgram({ fiveKSeconds: 1500 });

async function completeTrialIn24Minutes() {
  const services = createTestServices();
  const watch = pairWatch(services);
  await renderSeededApp({ program, fiveKSeconds: 1500 }, services);
  await runAndSettle(() => {
    const warmup = createStep('time', 60, { type: 'warmup' });
    watch.startWorkout({ kind: 'trial', steps: [warmup, createStep('distance', 5000)] });
    watch.runFor(1510, 288);
    watch.finishRun();
  });
  return services;
}

/** Returns the sessions that are stored after Accept. */
async function acceptUpdate() {
  const services = await completeTrialIn24Minutes();
  await pressButton('Accept');
  const { training } = await readStoredState(services);
  return training.program.plan.sessions;
}

describe('a 24:00 time trial by a 25:00 runner', () => {
  it('opens the Pace Update prompt with both times and ranges', async () => {
    await completeTrialIn24Minutes();
    expect(screen.getByText('You got faster')).toBeOnTheScreen();
    expect(screen.getByText('25:00')).toBeOnTheScreen();
    // The time is measured from GPS samples, to within one second.
    expect(screen.getByText(/^(23:59|24:00|24:01)$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Easy: from 6:15–6:45 to 6:00–6:29 /km')).toBeOnTheScreen();
  });

  it('gives future sessions the new paces after Accept', async () => {
    const sessions = await acceptUpdate();
    const easyRanges = sessions
      .filter(({ date, kind }) => date >= TODAY && kind === 'easy')
      .map(({ steps: [{ paceMin, paceMax }] }) => `${paceMin}-${paceMax}`);
    expect(new Set(easyRanges)).toEqual(new Set(['360-389']));
  });

  it('leaves past sessions unchanged after Accept', async () => {
    const sessions = await acceptUpdate();
    const pastSessions = sessions.filter(({ date }) => date < TODAY);
    expect(pastSessions).toEqual(program.plan.sessions.slice(0, 4));
  });

  it('sends the new paces to the watch after Accept', async () => {
    const messages = recordPhoneMessages(await completeTrialIn24Minutes());
    await pressButton('Accept');
    const sentData = unpackTrainingData(messages.at(-1).document);
    const easyRun = findSessionOn(sentData.program, '2027-01-13');
    expect(easyRun.steps).toMatchObject([{ paceMin: 360, paceMax: 389 }]);
  });
});
