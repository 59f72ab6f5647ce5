import type { ReactElement } from 'react';

import { Button, FormTextField } from '@/components';
import { t, useLanguage } from '@/i18n';
import { BrandRow } from './components/brand-row';
import { Benefits } from './components/benefits';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { usePhone } from './use-phone';
import { LegalLinks } from './components/legal-links';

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
