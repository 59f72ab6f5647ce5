export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  // A no-break space keeps a time on one line.
  time: {
    smallHours: '%{clock}\u00a0am',
    morning: '%{clock}\u00a0am',
    afternoon: '%{clock}\u00a0pm',
    evening: '%{clock}\u00a0pm',
    night: '%{clock}\u00a0pm',
  },
};
