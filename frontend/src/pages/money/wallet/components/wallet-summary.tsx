import { formatRupees, sumPaise, type Payout, type Wallet } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Notice } from '@/components';
import { HeldEarningsNotice } from '@/features/hosting/held-earnings-notice';
import { UpiIdNeeded } from '@/features/money/upi-id-sheet';
import { t } from '@/i18n';
import { BalanceCard } from './balance-card';
import { OpenTopUps } from './open-top-ups';
import { PendingBills } from './pending-bills';

/** Shows the balance, any warnings, and the bills left to pay or collect. */
export function WalletSummary({
  wallet,
  payouts,
}: {
  wallet: Wallet;
  payouts: Payout[];
}): ReactElement {
  const { maxDuesPaise } = useRules().wallet;
  const stuckPaise = sumPaise(payouts.filter(({ status }) => status === 'needs_upi_id'));
  const toPay = wallet.toPay.filter(({ kind, method }) => !(kind === 'topup' && method === 'upi'));
  return (
    <>
      <BalanceCard wallet={wallet} />
      <HeldEarningsNotice heldPaise={wallet.heldPaise} />
      {wallet.duesPaise > maxDuesPaise && (
        <Notice
          tone="danger"
          title={t('money.wallet.blockedTitle', { amount: formatRupees(wallet.duesPaise) })}
          message={t('money.wallet.blocked', { limit: formatRupees(maxDuesPaise) })}
        />
      )}
      {stuckPaise > 0 && (
        <UpiIdNeeded message={t('money.payout.waiting', { amount: formatRupees(stuckPaise) })} />
      )}
      <OpenTopUps topUps={wallet.upiTopUps} />
      <PendingBills side="toPay" payments={toPay} />
      <PendingBills side="toReceive" payments={wallet.toReceive} />
    </>
  );
}
