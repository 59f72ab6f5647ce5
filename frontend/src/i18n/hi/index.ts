import type { en } from '../en';
import { common } from './common';
import { format } from './format';
import { shell } from './shell';
import { signIn } from './sign-in';

export const hi: typeof en = {
  common,
  format,
  shell,
  signIn,
};
