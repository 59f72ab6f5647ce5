import { formatRupees } from '@humraah/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

/** Says why some earnings cannot be withdrawn yet. Nothing is drawn if none are on hold. */
export function HeldEarningsNotice({ heldPaise }: { heldPaise: number }): ReactElement | null {
  const { denialWindowS } = useRules().carpool;
  if (!heldPaise) return null;
  return (
    <Notice
      icon={Hourglass}
      title={t('money.wallet.heldTitle', { amount: formatRupees(heldPaise) })}
      message={t('money.wallet.held', { duration: formatDuration(denialWindowS) })}
    />
  );
}
