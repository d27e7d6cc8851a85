export const onboarding = {
  welcome: {
    titleStart: 'Your coach,',
    titleEnd: 'in your ear.',
    message: 'Pick a goal and get a plan, day by day. Your watch talks you through every run.',
    watchTitle: 'You’ll need an Apple Watch',
    watchMessage: 'It works offline. Your phone can stay home.',
    action: 'Get started',
    promise: 'No account. No subscription. No tracking.',
    firstCue: 'Back on pace',
    secondCue: 'Halfway there',
  },
  healthStore: {
    title: 'Make every run count',
    message: 'Connect Apple Health. Your health data stays there, and we never see it.',
    action: 'Allow Health access',
    firstBenefit: {
      title: 'Close your rings',
      detail: 'Each run is saved with its route and effort',
    },
    secondBenefit: { title: 'Start at your level', detail: 'Your recent runs can set your paces' },
  },
  notifier: {
    title: 'Never miss a run',
    message: 'Get one reminder on training days, at a time you choose.',
    action: 'Turn on reminders',
    firstBenefit: { title: 'Know what to run', detail: 'Each reminder names your run' },
    secondBenefit: { title: 'Quiet on rest days', detail: 'No run, no reminder' },
  },
  planFound: {
    cloud: {
      title: 'Welcome back',
      message: 'We found your plan in iCloud, right where you left it.',
    },
    file: { title: 'You’re all set', message: 'The plan that was shared with you is ready.' },
    action: 'Continue with this plan',
  },
};
