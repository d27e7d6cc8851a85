export const paceUpdate = {
  badge: { best: 'New 5K best', run: 'New 5K time' },
  title: {
    first: 'Your paces are ready',
    faster: 'You got faster',
    unchanged: 'Right where you were',
    slower: 'Slower this time',
  },
  slowerAdvice: 'Just an off day? Decline to keep your paces.',
  limited: 'Paces start from a %{time} 5K. Walk whenever you need to.',
  timeLabel: 'Your 5K time: %{time}',
  timeChangeLabel: 'Your 5K time: from %{oldTime} to %{newTime}',
  zoneLabel: '%{zone}: from %{oldRange} to %{newRange}',
  effect: {
    upcoming: {
      one: 'Your last planned run gets the new paces.\nPast runs stay as they were.',
      other: 'Your %{count} upcoming runs get the new paces.\nPast runs stay as they were.',
    },
    rebuild: 'We’ll fit the rest of your plan to this time.\nPast runs stay as they were.',
    noPlan: 'Quick Start and your next plan will use these paces.',
    unchanged: 'Your paces still fit, so they stay as they are.',
  },
  accept: 'Accept',
  decline: 'Decline',
  reminder: {
    title: 'You ran a %{time} 5K',
    message: 'Choose whether to update your paces.',
  },
};
