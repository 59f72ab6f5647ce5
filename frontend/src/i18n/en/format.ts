import { sharedWords } from '@humraah/contract';

export const format = {
  ...sharedWords.en.dates,
  justNow: 'Just now',
  ago: '%{duration} ago',
};
