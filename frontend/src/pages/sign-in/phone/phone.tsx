import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@humraah/contract';
import type { StackScreenProps } from '@react-navigation/stack';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { describeFailure } from '@/api/describe-failure';
import { serverNow } from '@/clock/server-clock';
import { useAction } from '@/api/use-action';
import { Button, FormTextField, Screen } from '@/components';
import { t, useLanguage } from '@/i18n';
import type { SignInParams } from '@/router/routes';
import { BrandRow } from './components/brand-row';
import { Promises } from './components/benefits';
import { StepHeading } from '@/features/sign-in/sign-in-screen';
import { useStyles } from '@/features/sign-in/sign-in.style';

export function PhonePage({ navigation }: StackScreenProps<SignInParams, 'Phone'>): ReactElement {
  const styles = useStyles();
  // Redrawn in place when the language changes, which keeps the number typed so far.
  useLanguage();
  const { resendAfterS } = useRules().signIn;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(endpoints.requestCode.input),
    defaultValues: { phone: '' },
  });
  const request = useAction(api.requestCode, {
    onSuccess: ({ resendAt }, { phone }) => navigation.navigate('Code', { phone, resendAt }),
    onError: (error, { phone }) => {
      // Someone who came back only to check the number goes on with the code already sent.
      if (isRefusal(error, 'code_just_sent')) {
        const resendAt = addSeconds(serverNow(), resendAfterS).toISOString();
        navigation.navigate('Code', { phone, resendAt });
      } else {
        setError('phone', { message: describeFailure(error) });
      }
    },
  });
  const submit = handleSubmit((input) => request.mutate(input));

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
