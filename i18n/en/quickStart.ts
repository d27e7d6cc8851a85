export const quickStart = {
  overline: 'No setup',
  title: 'Quick Start',
  subtitle: 'Tap a run and it’s ready on your watch.',
  seeAll: 'See all',
  byFeel: 'surges by feel',
  estimate: 'Paces are an estimate until you add a 5K time in Settings.',
};
