import type { Payment } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Column } from '@/components/column';
import { MenuGroup } from '@/components/menu-group';
import { useSession } from '@/store/session-store';
import { BillToCollect } from './bill-to-collect';
import { BillToPay } from './bill-to-pay';
import { canSettle, groupIntoBills, isUnsettled } from './bills';
import { PaymentRow } from './payment-row';
import { SayPaidButton } from './say-paid-button';

interface PaymentPanelProps {
  payments: Payment[];
  /** The trip on screen. A payment from any other trip is labelled as an earlier due. */
  tripRef?: string;
  /** Gives the button that settles a bill the screen's one solid green. */
  isMainAction?: boolean;
}

/** Shows the bills that this user must pay or collect, followed by the state of the other payments. */
export function PaymentPanel({
  payments,
  tripRef,
  isMainAction,
}: PaymentPanelProps): ReactElement | null {
  const userId = useSession((session) => session.userId);
  if (payments.length === 0) return null;

  const bills = groupIntoBills(payments.filter(isUnsettled)).filter((bill) =>
    canSettle(bill, userId),
  );
  const others = payments.filter(
    (payment) => !bills.some((bill) => bill.payments.includes(payment)),
  );

  return (
    <Column gap="md">
      {bills.map((bill) => {
        const BillCard = bill.lead.payerId === userId ? BillToPay : BillToCollect;
        return (
          <BillCard key={bill.lead.id} bill={bill} variant={isMainAction ? 'primary' : 'tonal'} />
        );
      })}
      {others.length > 0 && (
        <MenuGroup>
          {others.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              userId={userId}
              isEarlier={tripRef !== undefined && payment.tripRef !== tripRef}
            />
          ))}
        </MenuGroup>
      )}
      {others
        .filter(({ canSayPaid }) => canSayPaid)
        .map((due) => (
          <SayPaidButton key={due.id} due={due} amountPaise={due.amountPaise} />
        ))}
    </Column>
  );
}
