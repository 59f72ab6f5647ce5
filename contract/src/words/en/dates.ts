export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  time: {
    smallHours: '%{clock} am',
    morning: '%{clock} am',
    afternoon: '%{clock} pm',
    evening: '%{clock} pm',
    night: '%{clock} pm',
  },
};
