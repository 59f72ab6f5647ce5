export const busyAreas = {
  title: 'Busy areas',
  allHours: 'All hours',
  no_driver: '%{count} riders found no driver',
  scheduled: '%{count} riders have booked ahead',
  directions: 'Directions to %{area}',
  none: 'No busy areas near you now',
  rule: 'An area shows here when at least 3 riders found no driver there, or booked a pickup there, for the same hour.',
  noPosition: 'Turn on location and allow Humraah to use it, to see the busy areas near you.',
};
