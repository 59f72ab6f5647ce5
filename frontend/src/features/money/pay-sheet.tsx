import { formatRupees, isPaidDirectly, type DirectMethod, type Payment } from '@humraah/contract';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/api/use-action';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import type { Bill } from './bills';
import { openBankPage } from './charging-notice';
import { PaymentOptions } from './payment-options';
import type { PaymentPicker } from './use-payment-choice';

/** Pays a bill from the wallet or a card, or switches it to cash or UPI. */
export function PaySheet({ bill, payment }: { bill: Bill; payment: PaymentPicker }): ReactElement {
  const isOnline = useIsOnline();
  const { paymentMethod } = payment.choice;
  const amount = formatRupees(bill.totalPaise);
  const pay = useAction(api.payNow, {
    onSuccess: ({ status, shortfall, bankUrl }) => {
      if (shortfall === 'card_declined') {
        showToast(t('money.pay.declined'), { kind: 'error' });
        return;
      }
      payment.close();
      if (status === 'succeeded') showToast(t('money.pay.paid', { amount }), { kind: 'success' });
      if (bankUrl) void openBankPage(bankUrl);
    },
  });

  function payAsChosen(): void {
    // A suggestion becomes the user's own choice here, so that a decline does not move it.
    payment.choose(payment.choice);
    pay.mutate({ id: bill.lead.id, ...payment.choice });
  }

  return (
    <Sheet visible={payment.isOpen} title={t('money.choice.title')} onClose={payment.close}>
      <PaymentOptions payment={payment} directMethods={listDirectMethods(bill.lead)} />
      <OfflineReason />
      {payment.shortByPaise > 0 ? (
        <Button
          label={t('money.topUpBy', { amount: formatRupees(payment.topUpPaise) })}
          disabled={!isOnline}
          onPress={payment.topUp}
        />
      ) : (
        <Button
          label={
            isPaidDirectly(paymentMethod)
              ? t(`money.pay.by.${paymentMethod}`)
              : t('money.pay.amount', { amount })
          }
          disabled={!isOnline || !payment.isReady}
          loading={pay.isPending}
          onPress={payAsChosen}
        />
      )}
    </Sheet>
  );
}

function listDirectMethods({ collectorId, payeeId, payeeUpiId }: Payment): DirectMethod[] {
  const methods: DirectMethod[] = [];
  if (collectorId ?? payeeId) methods.push('cash');
  if (payeeUpiId) methods.push('upi');
  return methods;
}
