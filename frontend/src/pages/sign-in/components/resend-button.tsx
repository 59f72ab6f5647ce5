import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { useNow } from '../../../hooks/use-now';
import { t } from '../../../i18n';

interface ResendButtonProps {
  resendAt: string;
  loading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAt, ...button }: ResendButtonProps): ReactElement {
  const seconds = Math.ceil((Date.parse(resendAt) - useNow(1000).getTime()) / 1000);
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
