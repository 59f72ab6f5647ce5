import { common } from './common';
import { format } from './format';
import { money } from './money';
import { shell } from './shell';
import { signIn } from './sign-in';

export const en = {
  common,
  format,
  money,
  shell,
  signIn,
};
