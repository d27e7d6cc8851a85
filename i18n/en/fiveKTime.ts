export const fiveKTime = {
  title: 'Your recent 5K',
  subtitle: 'It sets the pace of every run.',
  fieldLabel: '5K time',
  placeholder: 'mm:ss',
  error: {
    format: 'Type minutes and seconds, like 25:00.',
    range: 'Enter a time between 15:00 and 60:00.',
  },
  health: {
    title: 'Pick a run from Health',
    allow: 'Allow access to see your runs',
    status: {
      loading: 'Looking for runs near 5 km',
      failed: 'Health isn’t answering right now',
      loaded: {
        zero: 'No runs near 5 km found',
        one: '1 recent run near 5 km',
        other: '%{count} recent runs near 5 km',
      },
    },
    emptyMessage:
      'Type a time instead, or run a time trial. If you expected runs here, check that Pacenote can read Workouts in the Health app.',
    run: '%{distance} in %{duration}',
  },
  trial: {
    title: 'Run a time trial',
    inPlan: 'We’ll make it day 1 of your plan',
    onWatch: 'Run 5 km, and we’ll offer you new paces',
  },
  save: 'Save time',
  saveNote: 'Upcoming runs get the new paces. Past runs stay as they were.',
};
