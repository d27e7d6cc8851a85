import { launchWatch } from '@/test/support/launchWatch';

const NO_GPS = { location: null };
const UNDETERMINED_PERMISSIONS = {
  health: 'undetermined',
  location: 'undetermined',
  motion: 'undetermined',
};

function pressStart(permissions = {}) {
  const watch = launchWatch({ permissions });
  watch.pressButton('Easy run');
  watch.pressButton('Start');
  return watch;
}

describe('permissions', () => {
  it('are not requested before their explanation is confirmed', () => {
    expect(pressStart(UNDETERMINED_PERMISSIONS).listEffects('requestPermissions')).toEqual([]);
  });

  it('are requested on Continue', () => {
    const watch = pressStart(UNDETERMINED_PERMISSIONS);
    watch.pressButton('Continue');
    expect(watch.listEffects('requestPermissions')).toHaveLength(1);
  });

  it('are followed by the GPS search once they are answered', () => {
    const watch = pressStart(UNDETERMINED_PERMISSIONS);
    const permissions = { health: 'denied', location: 'granted', motion: 'granted' } as const;
    watch.dispatchEvent({ type: 'permissions', permissions });
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('can be skipped', () => {
    const watch = pressStart(UNDETERMINED_PERMISSIONS);
    watch.pressButton('Run without');
    expect(watch.getView().type).toBe('countdown');
  });
});

describe('finding GPS', () => {
  it('waits for an accurate fix', () => {
    const watch = pressStart();
    watch.standFor(30, {
      location: { lat: 40, lon: -73, horizontalAccuracyM: 45, speedMps: null },
    });
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('lets the runner start without a fix', () => {
    const watch = pressStart();
    watch.pressButton('Start now');
    watch.waitUntilLive(NO_GPS);
    expect(watch.getViewOfType('live').state).toBe('gpsLost');
  });

  it('is skipped when location is denied', () => {
    expect(pressStart({ location: 'denied' }).getView().type).toBe('countdown');
  });

  it('turns the sensors off after 10 minutes', () => {
    const watch = pressStart();
    watch.standFor(600, NO_GPS);
    expect(watch.listEffects('stopSensors')).toHaveLength(1);
  });
});

describe('the countdown', () => {
  it('counts 3, 2, 1', () => {
    const watch = pressStart();
    const counts = [1, 2, 3].map(() => {
      watch.standFor(1);
      return watch.getViewOfType('countdown').countText;
    });
    expect(counts).toEqual(['3', '2', '1']);
  });

  it('begins the Health workout at zero', () => {
    const watch = pressStart();
    watch.waitUntilLive();
    expect(watch.listEffects('beginHealthWorkout')).toMatchObject([
      { startEpochMs: Date.parse(watch.getNow()) },
    ]);
  });

  it('leaves no run file when it is cancelled', () => {
    const watch = pressStart();
    watch.standFor(1);
    watch.pressButton('Cancel');
    expect([...watch.files.keys()]).toEqual(['document.json']);
  });
});
