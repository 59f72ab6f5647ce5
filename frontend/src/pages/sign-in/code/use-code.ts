import { useState } from 'react';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import type { SignInParams } from '@/router/routes';
import { signIn } from '@/store/session-store';
import { CODE_LENGTH } from './components/code-boxes';

interface CodeStep {
  /** The code boxes use this as their key, so raising it empties them. */
  attempt: number;
  problem: string | undefined;
  resendAt: string;
  isVerifying: boolean;
  isResending: boolean;
  change: (code: string) => void;
  verify: (code?: string) => void;
  resend: () => void;
}

export function useCode({ phone, resendAt: firstResendAt }: SignInParams['Code']): CodeStep {
  const [typed, setTyped] = useState('');
  const [attempt, setAttempt] = useState(0);
  const [problem, setProblem] = useState<string>();
  const [resendAt, setResendAt] = useState(firstResendAt);

  function change(code: string): void {
    setTyped(code);
    setProblem(undefined);
  }

  function startOver(): void {
    change('');
    setAttempt((count) => count + 1);
  }

  const verification = useAction(
    async (code: string) => signIn(await api.verifyCode({ phone, code })),
    {
      onError: (error) => {
        // Only a refused code is cleared. After a lost connection it stays for another try.
        if (isRefusal(error)) startOver();
        setProblem(describeFailure(error));
        device().haptics.play('error');
      },
    },
  );
  const resending = useAction(api.requestCode, {
    onSuccess: (reply) => {
      setResendAt(reply.resendAt);
      startOver();
      showToast(t('signIn.code.resent'), { kind: 'success' });
    },
  });

  return {
    attempt,
    problem,
    resendAt,
    isVerifying: verification.isPending,
    isResending: resending.isPending,
    change,
    verify: (code = typed) => {
      if (code.length < CODE_LENGTH) setProblem(t('signIn.code.incomplete'));
      else if (!verification.isPending) verification.mutate(code);
    },
    resend: () => resending.mutate({ phone }),
  };
}
