import { common } from './common';
import { format } from './format';
import { shell } from './shell';
import { signIn } from './sign-in';

export const en = {
  common,
  format,
  shell,
  signIn,
};
