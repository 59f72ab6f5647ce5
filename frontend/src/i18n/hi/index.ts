import type { en } from '../en';
import { common } from './common';
import { format } from './format';
import { money } from './money';
import { shell } from './shell';
import { signIn } from './sign-in';

export const hi: typeof en = {
  common,
  format,
  money,
  shell,
  signIn,
};
