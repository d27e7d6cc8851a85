export const sync = {
  title: 'iCloud',
  lastSyncToday: 'Last synced %{time}',
  lastSyncEarlier: 'Last synced %{date}, %{time}',
  accountChangedToast: 'Your iCloud account changed. Resume syncing in Settings.',
  synced: { label: 'Synced', summary: 'Your plan is up to date' },
  syncing: { label: 'Syncing', summary: 'Checking for changes' },
  retrying: {
    label: 'Retrying',
    summary: 'Can’t reach iCloud right now',
    title: 'Can’t reach iCloud',
    advice:
      'Your changes are safe on this device, and Pacenote keeps trying by itself. If it doesn’t clear up, check your connection and your free storage.',
  },
  signedOut: {
    label: 'Off',
    summary: 'Tap to see how to turn it on',
    title: 'iCloud is off',
    advice:
      'Your plan isn’t backed up. Open the Settings app, sign in to your Apple Account at the top, then turn on iCloud Drive under iCloud.',
  },
  quotaExceeded: {
    label: 'Full',
    summary: 'This plan doesn’t fit in iCloud',
    title: 'This plan doesn’t fit in iCloud',
    advice:
      'iCloud gives Pacenote 1 MB, and this plan needs more. It still works here and on your watch. Syncing resumes with your next plan.',
  },
  newerVersion: {
    label: 'Paused',
    summary: 'Update Pacenote to sync',
    title: 'Update Pacenote to sync',
    advice:
      'Another of your devices has a newer Pacenote. Update this one in the App Store, and the changes from both will come together.',
  },
  accountChanged: {
    label: 'Paused',
    summary: 'Account changed. Tap to resume',
    title: 'Sync with this iCloud account?',
    advice:
      'Your plan, 5K time and settings will be saved to the account that’s signed in now. If it already has a plan, the newer plan is kept.',
    confirm: 'Resume syncing',
  },
};
