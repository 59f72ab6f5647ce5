import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@humraah/contract';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '../../api/api';
import { describeFailure } from '../../api/describe-failure';
import { serverNow } from '../../api/server-clock';
import { useAction } from '../../api/use-action';
import { Button, FormTextField, Screen } from '../../components';
import { t, useLanguage } from '../../i18n';
import type { SignInParams } from '../../router/routes';
import { BrandRow } from './components/brand-row';
import { Promises } from './components/promises';
import { StepHeading } from './components/step-heading';
import { useStyles } from './sign-in.style';

export function PhonePage({ navigation }: StackScreenProps<SignInParams, 'Phone'>): ReactElement {
  const styles = useStyles();
  // Redrawn in place when the language changes, which keeps the number typed so far.
  useLanguage();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(endpoints.requestCode.input),
    defaultValues: { phone: '' },
  });
  const request = useAction(api.requestCode, {
    onSuccess: ({ resendAt }, { phone }) => navigation.navigate('Code', { phone, resendAt }),
    onError: (error) => setError('phone', { type: 'server', message: describeFailure(error) }),
  });

  const submit = handleSubmit(({ phone }) => {
    // Someone who only came back to check the number goes on with the code already sent.
    const resendAt = request.variables?.phone === phone && request.data?.resendAt;
    if (resendAt && new Date(resendAt) > serverNow()) {
      navigation.navigate('Code', { phone, resendAt });
    } else if (!request.isPending) {
      request.mutate({ phone });
    }
  });

  return (
    <Screen
      contentStyle={styles.form}
      hero={
        <StepHeading
          above={<BrandRow />}
          title={t('signIn.phone.title')}
          subtitle={t('signIn.phone.subtitle')}
        />
      }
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
      <Button label={t('signIn.phone.submit')} loading={request.isPending} onPress={submit} />
      <Promises />
    </Screen>
  );
}
