import { sharedWords } from '@humraah/contract';

export const format = {
  ...sharedWords.en.dates,
  metres: '%{value} m',
  kilometres: '%{value} km',
  minutes: '%{value} min',
  hours: '%{value} h',
  justNow: 'Just now',
  ago: '%{duration} ago',
};
