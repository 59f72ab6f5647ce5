import { common } from './common';
import { format } from './format';

export const en = {
  common,
  format,
};
