import { randomInt } from 'node:crypto';

import { aNewPerson, type Scenes } from '../scene';

export const scenes: Scenes = {
  async 'the sign-in code arrives as a banner'(openPhone) {
    const { t, type, tap, see, shot } = await openPhone({ devMenu: true });
    await type(t('signIn.phone.label'), `98450${randomInt(10_000, 100_000)}`);
    await tap(t('signIn.phone.submit'));
    await see('SMS to');
    await shot('code-banner');
  },

  async 'the menu'(openPhone) {
    const { tap, scrollTo, shot } = await openPhone({
      devMenu: true,
      signedInAs: await aNewPerson(),
    });
    await tap('Dev menu');
    await shot('menu');
    await scrollTo('Asks the bank first');
    await shot('test-cards');
  },
};
