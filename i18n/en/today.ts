export const today = {
  purposeTitle: 'Why today',
  restDay: 'Rest day',
  nextUp: 'Next up',
  openDetail: 'See every step',
  noGoal: {
    title: 'What are you running for?',
    message: 'Choose a race or just run more. We’ll plan every day from here to there.',
  },
  done: {
    title: 'Done for today',
    distance: 'Distance',
    time: 'Time',
    pace: 'Avg pace',
    openRun: 'See your run',
  },
  unplannedRun: {
    title: 'You ran %{distance} today',
    withSession: 'If that was today’s training, count it and rest up.',
    withoutSession: 'It wasn’t in your plan, so take your next run gently.',
    count: 'Count as today’s run',
  },
  estimatedPaces: {
    title: 'Your paces are an estimate',
    message: 'Go by feel for now. Add a 5K time or run a time trial when you’re ready.',
  },
  missed: { title: 'You missed %{weekday}’s run' },
  longBreak: {
    title: 'Welcome back',
    message:
      'It’s been two weeks or more since your last run. We can ease you back in with shorter runs and build from there.',
    rebuild: 'Rebuild my plan',
    keep: 'Keep my plan',
  },
  finished: {
    racedTitle: 'You ran your %{goal}',
    racedMessage: 'Every run led here. Take a few easy days and enjoy it, then choose what’s next.',
    unracedTitle: 'Your plan is complete',
    unracedMessage: 'The fitness you built stays with you. Choose what’s next when you’re ready.',
    markRace: 'I ran the race',
  },
};
