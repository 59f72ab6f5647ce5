import type { en } from '../en';
import { common } from './common';
import { format } from './format';
import { money } from './money';
import { places } from './places';
import { shell } from './shell';
import { signIn } from './sign-in';
import { taxi } from './taxi';

export const hi: typeof en = {
  common,
  format,
  money,
  places,
  shell,
  signIn,
  taxi,
};
