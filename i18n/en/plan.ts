export const plan = {
  updateFailed: 'Your plan couldn’t be brought up to date. Check your free storage.',
  progress: '%{doneCount} of %{sessionCount} runs',
  weeksToGo: { zero: 'Finished', one: 'Final week', other: '%{count} weeks to go' },
  block: 'Block %{number}',
  emptyWeek: 'No runs',
  earlierWeeks: { one: 'Show 1 earlier week', other: 'Show %{count} earlier weeks' },
  chart: {
    title: { km: 'Kilometers a week', mi: 'Miles a week' },
    week: 'Week %{number}, %{distance}',
  },
  empty: {
    overline: 'No goal yet',
    title: 'Your plan starts with a goal',
    message: 'Tell us what you’re aiming for, and every week will be laid out here.',
  },
  actions: {
    title: 'Your plan',
    share: 'Share plan',
    shareDetail: 'The workouts, not your runs or paces',
    changeGoal: 'Change goal',
    changeGoalDetail: 'A new race, date or weekly rhythm',
    delete: 'Delete plan',
  },
  deleteDialog: {
    title: 'Delete this plan?',
    message: 'It’s removed from all your devices. Your finished runs stay in Runs.',
  },
  replacement: {
    title: 'Replaces your %{goal} plan',
    message: 'Your finished runs stay in Runs',
  },
};
