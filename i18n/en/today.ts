export const today = {
  noGoal: {
    title: 'What are you running for?',
    message: 'Choose a race or just run more. We’ll plan every day from here to there.',
    action: 'Set a goal',
  },
};
