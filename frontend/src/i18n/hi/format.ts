import { sharedWords } from '@humraah/contract';

import type { format as english } from '../en/format';

export const format: typeof english = {
  ...sharedWords.hi.dates,
  metres: '%{value} मी',
  kilometres: '%{value} किमी',
  minutes: '%{value} मिनट',
  hours: '%{value} घं',
  justNow: 'अभी-अभी',
  ago: '%{duration} पहले',
};
