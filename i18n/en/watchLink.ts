export const watchLink = {
  start: 'Start on watch',
  receiveFailed:
    'Pacenote couldn’t sync with your watch. Your runs are safe there. Check this iPhone’s free storage.',
  statusPill: {
    synced: 'On your watch',
    pending: 'Sending to watch',
    notPaired: 'No watch',
    notInstalled: 'Not on your watch',
  },
  noWatch: {
    unsupported: {
      title: 'Start this run on your watch',
      message: 'An iPad can’t pair with a watch. Your plan reaches it through iCloud.',
    },
    notPaired: {
      title: 'No Apple Watch is paired',
      message:
        'GPS, heart rate and coaching all happen on your wrist. Pair an Apple Watch to start a run.',
    },
    notInstalled: {
      title: 'Pacenote isn’t on your watch yet',
      message:
        'To start a run, open the Watch app on this iPhone and install Pacenote from Available Apps.',
    },
  },
  request: {
    sending: { pill: 'Sending', message: 'Sending to your watch…' },
    sent: { pill: 'Sent', message: 'It’s on your watch. Enjoy the run.' },
    queued: {
      pill: 'Queued',
      message: 'Your watch didn’t open. Unlock it, keep it close and open Pacenote there.',
    },
    failed: {
      pill: 'Not sent',
      message: 'That didn’t reach your watch. Try again, or start the run from your wrist.',
    },
  },
};
