import type { ReactElement } from 'react';

import { Button } from '@/components';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';

interface ResendButtonProps {
  resendAt: string;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, ...button }: ResendButtonProps): ReactElement {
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
