import { launchWorkout } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

/** Returns a watch that is still speaking its first cue. */
function startSpeaking() {
  const audioEffects: string[] = [];
  const watch = launchWorkout(createTempoWorkout(), {
    unansweredEffects: ['speak'],
    onEffect({ type }) {
      if (/Audio|speak|Speech/.test(type)) audioEffects.push(type);
    },
  });
  function endUtterance(index) {
    const { utteranceId } = watch.listEffects('speak')[index];
    watch.dispatchEvent({ type: 'speechEnded', utteranceId });
  }
  return { watch, audioEffects, endUtterance };
}

describe('speech', () => {
  it('ducks other audio for the length of a cue', () => {
    const { audioEffects, endUtterance } = startSpeaking();
    endUtterance(0);
    expect(audioEffects).toEqual(['duckAudio', 'speak', 'releaseAudio']);
  });

  it('ducks once and releases once when a reply cancels a cue', () => {
    const { watch, audioEffects, endUtterance } = startSpeaking();
    watch.pressButton('Pause');
    [0, 1].forEach(endUtterance);
    expect(audioEffects).toEqual(['duckAudio', 'speak', 'stopSpeech', 'speak', 'releaseAudio']);
  });

  it('keeps the audio ducked for the reply when the cancelled cue ends', () => {
    const { watch, audioEffects, endUtterance } = startSpeaking();
    watch.pressButton('Pause');
    endUtterance(0);
    expect(audioEffects).not.toContain('releaseAudio');
  });

  it('releases the audio when the synthesizer never reports the end', () => {
    const { watch, audioEffects } = startSpeaking();
    watch.runFor(60, 324);
    expect(audioEffects).toEqual(['duckAudio', 'speak', 'stopSpeech', 'releaseAudio']);
  });
});
