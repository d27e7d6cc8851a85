export const importPlan = {
  fileName: '%{goal} plan',
  shareFailed: 'Your plan couldn’t be shared. Check your free storage and try again.',
  overline: 'Shared plan',
  raceTitle: { one: '%{goal} in 1\u00A0week', other: '%{goal} in %{count}\u00A0weeks' },
  habitTitle: '%{goal} for %{count}\u00A0weeks',
  stat: { runs: 'Runs', days: 'Days a week', raceDay: 'Race day', firstRun: 'First run' },
  timing: {
    label: 'Plan dates',
    keepRaceDate: 'Keep race day',
    startToday: 'Start today',
  },
  pastSessions: {
    title: { one: '1 past run is left out', other: '%{count} past runs are left out' },
    message: 'You’d join partway through. Start today to get the whole plan.',
  },
  laterStart: { title: 'Starts on %{date}', message: 'Nothing is planned until then' },
  startsToday: {
    title: 'Starts today',
    race: 'Race day moves to %{date}',
    pastRace: 'Its dates have passed, so race day moves to %{date}',
    habit: 'Long runs fall on %{weekday}s',
  },
  paces: { title: 'Set to your paces', message: 'From your %{time} 5K · easy %{pace}' },
  fiveKTime: {
    title: 'What’s your 5K time?',
    message: 'It sets your paces. Not sure? Leave it empty.',
  },
  firstWeekWarning: {
    title: 'A big step up',
    message:
      'The first week goes past your longest recent run, %{distance}. Cut those runs short if you need to.',
    messageWithoutRuns:
      'The first week has runs over %{distance}. If you haven’t gone that far lately, cut them short.',
  },
  replace: 'Replace my plan',
  start: 'Start this plan',
  backToToday: 'Back to Today',
  error: {
    title: 'This plan file can’t be read',
    incomplete: 'It looks incomplete or damaged. Ask for it to be sent again.',
    notAPlan: 'It isn’t a training plan. Plans shared from Pacenote end in “.pacenote”.',
    newerVersion: 'It needs a newer Pacenote. Update the app, then open the file again.',
    tooLarge: 'It’s too large. A plan can have up to 1,000 runs of 200 steps each, in 2 MB.',
    withCurrentPlan: '%{cause} Your plan hasn’t changed.',
  },
};
