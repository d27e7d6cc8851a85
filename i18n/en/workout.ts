export const workout = {
  kind: {
    easy: 'Easy run',
    long: 'Long run',
    tempo: 'Tempo',
    intervals: 'Intervals',
    fartlek: 'Fartlek',
    trial: 'Time trial',
    race: 'Race',
  },
  zone: { easy: 'Easy', long: 'Long', tempo: 'Tempo', intervals: 'Intervals' },
  name: {
    easyRunWalk: 'Run and walk',
    longRunWalk: 'Long run and walk',
    repeats: '%{count} × %{amount}',
    tempo: '%{amount} tempo',
    trial: '5K time trial',
    race: 'Race day',
  },
  step: {
    warmup: 'Warm up',
    run: 'Run',
    surge: 'Surge',
    recover: 'Recover',
    walk: 'Walk',
    cooldown: 'Cool down',
  },
};
