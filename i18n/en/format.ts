export const format = {
  unit: { km: 'km', mi: 'mi', m: 'm', ft: 'ft', h: 'h', min: 'min', s: 's', bpm: 'bpm' },
  paceUnit: { km: '/km', mi: '/mi' },
  noPace: '-:--',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  /** Moment.js format patterns. */
  date: {
    weekdayMonthDay: 'dddd, MMMM D',
    weekdayShortMonthDay: 'dddd, MMM D',
    shortWeekdayMonthDay: 'ddd, MMM D',
    monthDay: 'MMMM D',
    shortMonthDay: 'MMM D',
    monthYear: 'MMMM YYYY',
    month: 'MMMM',
    weekday: 'dddd',
    shortWeekday: 'ddd',
    day: 'D',
  },
  timeOfDay: 'h:mm A',
};
