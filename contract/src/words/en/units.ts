export const units = {
  metres: '%{value} m',
  kilometres: '%{value} km',
  minutes: '%{value} min',
  hours: '%{value} h',
};
