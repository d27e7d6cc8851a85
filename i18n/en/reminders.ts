export const reminders = {
  title: 'Today: %{workout}',
  updateFailed:
    'Your reminders couldn’t be updated. We’ll try again the next time you open Pacenote.',
};
