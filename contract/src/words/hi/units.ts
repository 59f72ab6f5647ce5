import type { units as english } from '../en/units';

export const units: typeof english = {
  metres: '%{value} मी',
  kilometres: '%{value} किमी',
  minutes: '%{value} मिनट',
  hours: '%{value} घं.',
};
