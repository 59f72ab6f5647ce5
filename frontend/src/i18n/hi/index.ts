import type { en } from '../en';
import { common } from './common';
import { format } from './format';

export const hi: typeof en = {
  common,
  format,
};
