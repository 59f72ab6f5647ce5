import { formatPhone } from '@humraah/contract';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { Button, Column, FieldMessage } from '@/components';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import type { SignInParams } from '@/router/routes';
import { CodeBoxes } from './components/code-boxes';
import { useCode } from './use-code';

export function CodePage({
  navigation,
  route,
}: StackScreenProps<SignInParams, 'Code'>): ReactElement {
  const step = useCode(route.params);
  const phone = formatPhone(route.params.phone).replaceAll(' ', '\u00a0');
  return (
    <SignInScreen title={t('signIn.code.title')} subtitle={t('signIn.code.subtitle', { phone })}>
      <Column gap="sm">
        <CodeBoxes
          key={step.attempt}
          isWrong={step.problem !== undefined}
          onChange={step.change}
          onComplete={step.verify}
        />
        <FieldMessage error={step.problem} />
      </Column>
      <Button
        label={t('signIn.code.submit')}
        loading={step.isVerifying}
        onPress={() => step.verify()}
      />
      <Column>
        <ResendButton resendAt={step.resendAt} loading={step.isResending} onPress={step.resend} />
        <Button
          variant="quiet"
          size="small"
          label={t('signIn.code.changeNumber')}
          onPress={navigation.goBack}
        />
      </Column>
    </SignInScreen>
  );
}

interface ResendButtonProps {
  resendAt: string;
  loading: boolean;
  onPress: () => void;
}

function ResendButton({ resendAt, ...button }: ResendButtonProps): ReactElement {
  const seconds = Math.ceil(useSecondsUntil(resendAt));
  const mustWait = seconds > 0;
  return (
    <Button
      variant="quiet"
      size="small"
      label={mustWait ? t('signIn.code.resendIn', { seconds }) : t('signIn.code.resend')}
      disabled={mustWait}
      {...button}
    />
  );
}
