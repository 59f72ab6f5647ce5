import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { showToast } from '@/components/toast';
import { device } from '@/device/current';
import { t } from '@/i18n';

export async function openBankPage(bankUrl: string): Promise<void> {
  const hasOpened = await device().links.open(bankUrl);
  if (!hasOpened) showToast(t('money.bank.cannotOpen'), { kind: 'error' });
}

/** Tells the payer that a card charge is still waiting for the bank or the processor. */
export function ChargingNotice({ bankUrl }: { bankUrl: string | null }): ReactElement {
  if (!bankUrl) {
    return (
      <Notice
        icon={Hourglass}
        title={t('money.bank.waitingTitle')}
        message={t('money.bank.waiting')}
      />
    );
  }
  return (
    <Notice
      icon={Landmark}
      title={t('money.bank.title')}
      message={t('money.bank.message')}
      action={{ label: t('money.bank.open'), onPress: () => openBankPage(bankUrl) }}
    />
  );
}
