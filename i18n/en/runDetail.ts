export const runDetail = {
  stats: {
    time: 'Time',
    averagePace: 'Avg pace',
    averageHeartRate: 'Avg heart rate',
    pauses: {
      one: 'Paused once for %{duration}, not counted',
      other: 'Paused %{count} times for %{duration}, not counted',
    },
  },
  route: {
    summary: {
      one: 'Route map of %{distance}, colored by pace',
      other: 'Route map of %{distance} in %{count} parts, colored by pace',
    },
    slower: 'Slower',
    faster: 'Faster',
    missingTitle: 'Route not recorded',
    missingMessage: 'You ran indoors, or your watch couldn’t use your location.',
  },
  effort: {
    title: 'Effort',
    scale: 'of %{maxEffort}',
    level: { easy: 'Easy', moderate: 'Moderate', hard: 'Hard', allOut: 'All out' },
  },
  pace: {
    title: 'Pace',
    onTarget: '%{percent}% on target',
    best: 'Best %{pace}',
    summary: 'Pace chart. Average %{averagePace}. Best %{bestPace}.',
  },
  heartRate: {
    title: 'Heart rate',
    value: '%{bpm} bpm',
    max: 'Max %{bpm} bpm',
    summary: 'Heart rate chart. Average %{averageBpm}, highest %{maxBpm} beats per minute.',
    missingTitle: 'Heart rate not recorded',
    missingMessage: 'Wear your watch snugly, and let Pacenote read your heart rate in Health.',
  },
  cursor: { stopped: 'Stopped', noHeartRate: 'No reading' },
  splits: {
    title: 'Splits',
    paceColumn: 'pace',
    name: { km: 'Kilometer %{number}', mi: 'Mile %{number}' },
    partialName: 'Last %{distance}',
    heartRate: '%{bpm} beats per minute',
    fastest: 'fastest',
    underOneSplit: {
      km: 'This run ended before the first kilometer.',
      mi: 'This run ended before the first mile.',
    },
  },
  steps: {
    title: 'Steps',
    target: 'Target %{range}',
    onTarget: 'On target',
    slow: '%{duration} slow',
    fast: '%{duration} fast',
    endedEarly: 'Ended early',
    showAll: 'Show all %{count} steps',
  },
  cues: { title: 'What your coach said', showAll: 'Show all %{count} cues' },
  showFewer: 'Show fewer',
  actions: {
    export: 'Export as GPX',
    exportDetail: 'Route and heart rate, for other running apps',
    delete: 'Delete run',
  },
  deletion: {
    title: 'Delete this run?',
    message:
      'It leaves Pacenote on all your devices and stops counting toward your plan. A workout saved in Health stays there.',
    confirm: 'Delete',
  },
  deleted: { title: 'Run deleted', message: 'This run is no longer in Pacenote.' },
  loadFailed: { title: 'This run couldn’t be opened', message: 'Nothing was lost. Try again.' },
  export: {
    allRunsFileName: 'Pacenote runs %{date}',
    noRuns: 'No runs to export yet. Finish one on your watch first.',
    noRoute: 'This run has no route, so there’s nothing to export.',
    noRoutes: 'None of your runs has a route, so there’s nothing to export.',
    skippedRuns: {
      one: '1 run without a route was left out.',
      other: '%{count} runs without a route were left out.',
    },
    failed: 'The export didn’t finish. Check your free storage and try again.',
  },
};
