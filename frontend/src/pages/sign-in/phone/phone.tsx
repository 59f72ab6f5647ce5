import type { ReactElement } from 'react';

import { Button, FormTextField } from '@/components';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { t, useLanguage } from '@/i18n';
import { Benefits } from './components/benefits';
import { BrandRow } from './components/brand-row';
import { LegalLinks } from './components/legal-links';
import { usePhone } from './use-phone';

export function PhonePage(): ReactElement {
  // A change of language redraws this screen without remounting it, which keeps the typed number.
  useLanguage();
  const { control, isSending, submit } = usePhone();

  return (
    <SignInScreen
      aboveTitle={<BrandRow />}
      title={t('signIn.phone.title')}
      subtitle={t('signIn.phone.subtitle')}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('signIn.phone.label')}
        hint={t('signIn.phone.hint')}
        prefix="+91"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('signIn.phone.submit')} loading={isSending} onPress={submit} />
      <LegalLinks />
      <Benefits />
    </SignInScreen>
  );
}
