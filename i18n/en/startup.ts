export const startup = {
  storageError: {
    title: 'Your training didn’t load',
    message:
      'Nothing has been erased. Check that your device has free storage and that Pacenote is up to date, then try again.',
  },
  damagedPlan:
    'Your plan and settings couldn’t be read. They’ll come back if they’re in iCloud. Your runs are safe.',
  crash: {
    title: 'Something went wrong',
    message: 'Your plan and your runs are safe. Let’s pick up where you left off.',
  },
};
