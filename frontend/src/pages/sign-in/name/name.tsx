import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Button, FormTextField, Mark } from '@/components';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { t } from '@/i18n';
import { useName } from './use-name';

export function NamePage(): ReactElement {
  const { control, isSaving, submit, changeNumber } = useName();

  return (
    <SignInScreen
      aboveTitle={<Mark tile />}
      title={t('signIn.name.title')}
      subtitle={t('signIn.name.subtitle')}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('signIn.name.label')}
        icon={UserRound}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('common.continue')} loading={isSaving} onPress={submit} />
      <Button
        variant="quiet"
        size="small"
        label={t('signIn.name.otherNumber')}
        onPress={changeNumber}
      />
    </SignInScreen>
  );
}
