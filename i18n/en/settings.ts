export const settings = {
  openFailed: 'That didn’t open. You can get there from your Home Screen.',
  training: {
    title: 'Training',
    fiveKSource: {
      typed: 'Typed in on %{date}',
      health: 'Picked from Health on %{date}',
      trial: 'Set by a time trial on %{date}',
      run: 'Set by a fast run on %{date}',
    },
    noFiveKTime: 'Not set, so paces are an estimate',
    units: 'Units',
    unitName: { km: 'Kilometers', mi: 'Miles' },
  },
  reminders: {
    title: 'Reminders',
    toggle: 'On training days',
    time: 'Reminder time',
    deniedTitle: 'Notifications are off',
    deniedMessage:
      'To get reminders, open Settings, tap Notifications and turn on Allow Notifications.',
    openSettings: 'Open Settings',
  },
  cues: {
    title: 'Voice cues',
    stepChange: { title: 'Step changes', detail: 'What to run, and how fast' },
    stepWarning: { title: 'Heads-up', detail: 'Just before the next step' },
    halfway: { title: 'Halfway', detail: 'Time to turn for home' },
    split: { title: 'Splits', detail: 'Your pace at every marker' },
    drift: { title: 'Pace alerts', detail: '“Speed up” · “Back on pace”' },
    playSample: 'Hear a sample: %{title}',
    test: 'Test the voice',
    testDetail: 'Or tap an icon above to hear that cue',
  },
  connections: {
    title: 'Connections',
    watch: 'Apple Watch',
    watchStatus: {
      synced: { pill: 'Synced', detail: 'Up to date' },
      pending: { pill: 'Pending', detail: 'Updates when it’s nearby' },
      notPaired: { pill: 'None', detail: 'Pair one in the Watch app' },
      notInstalled: { pill: 'No app', detail: 'Install Pacenote in the Watch app' },
      unsupported: { pill: 'iCloud', detail: 'Gets your plan through iCloud' },
    },
    health: 'Health',
    healthStatus: {
      on: { pill: 'On', detail: 'Runs count toward your rings' },
      off: { pill: 'Off', detail: 'Tap to allow it' },
    },
  },
  data: {
    title: 'Your data',
    export: 'Export all runs',
    exportDetail: 'Routes and heart rate, as a GPX file',
    exporting: 'Preparing your runs…',
    privacy: 'Privacy',
    privacyDetail: 'No account, and nothing collected',
    version: 'Pacenote %{version}',
  },
  privacy: {
    title: 'Your data is yours',
    subtitle: 'Pacenote has no account, no server, no ads and no analytics.',
    device: {
      title: 'On your devices',
      detail:
        'Your runs, routes and heart rate are stored here. The watch keeps a run only until it has arrived.',
    },
    health: {
      title: 'In Health',
      detail:
        'If you allow it, each run is saved as a workout. That’s also how a new device gets your history.',
    },
    cloud: {
      title: 'In your iCloud',
      detail: 'Only your goal, plan, 5K time and settings. Never a route or your heart rate.',
    },
    sharing: {
      title: 'In a shared plan',
      detail: 'Only the goal and its workouts. Never your paces or your runs.',
    },
  },
};
