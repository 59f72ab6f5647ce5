import { sharedWords } from '@humraah/contract';

import type { format as english } from '../en/format';

export const format: typeof english = {
  ...sharedWords.hi.dates,
  justNow: 'अभी-अभी',
  ago: '%{duration} पहले',
};
