import { randomInt } from 'node:crypto';

import { readSignInCode, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'a new user signs in'(openPhone) {
    const { t, type, tap, see, shot } = await openPhone();
    const number = `98450${randomInt(10_000, 100_000)}`;
    await shot('phone');

    await type(t('signIn.phone.label'), '98450');
    await tap(t('signIn.phone.submit'));
    await shot('phone-too-short');

    await type(t('signIn.phone.label'), number);
    await tap(t('signIn.phone.submit'));
    await see(t('signIn.code.title'));
    await shot('code');

    const code = await readSignInCode(`+91${number}`);
    const wrongCode = String(999_999 - Number(code)).padStart(6, '0');
    await type(t('signIn.code.label'), wrongCode);
    await shot('code-wrong');

    await type(t('signIn.code.label'), code);
    await see(t('signIn.name.title'));
    await shot('name');

    await type(t('signIn.name.label'), 'Asha Rao');
    await tap(t('common.continue'));
    await see(t('shell.tabs.Wallet'));
    await shot('first-screen');
  },

  async 'with no signal'(openPhone) {
    const { t, goOffline, see, shot } = await openPhone();
    await goOffline();
    await see(t('shell.offline.banner'));
    await shot('offline');
  },
};
