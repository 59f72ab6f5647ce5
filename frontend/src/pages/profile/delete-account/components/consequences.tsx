import { formatRupees, type DeletionPlan } from '@humraah/contract';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow } from '@/components';
import { t } from '@/i18n';

export function Consequences({ plan }: { plan: DeletionPlan }): ReactElement {
  const { upcomingTrips, duesPaidPaise, duesWrittenOffPaise, payoutPaise, upiId } = plan;
  const days = plan.keptForDays;
  return (
    <MenuGroup title={t('profile.deletion.whatHappens')}>
      {upcomingTrips > 0 && (
        <MenuRow
          icon={CalendarX}
          tone="dropOff"
          label={t('profile.deletion.trips', { count: upcomingTrips })}
          caption={t('profile.deletion.tripsHint')}
        />
      )}
      {duesPaidPaise > 0 && (
        <MenuRow
          icon={ReceiptIndianRupee}
          tone="warning"
          label={t('profile.deletion.duesPaid', { amount: formatRupees(duesPaidPaise) })}
        />
      )}
      {duesWrittenOffPaise > 0 && (
        <MenuRow
          icon={ReceiptIndianRupee}
          tone="danger"
          label={t('profile.deletion.duesWrittenOff', {
            amount: formatRupees(duesWrittenOffPaise),
          })}
          caption={t('profile.deletion.debtKept', { days })}
        />
      )}
      {plan.isSuspended && (
        <MenuRow
          icon={Ban}
          tone="danger"
          label={t('profile.deletion.suspension')}
          caption={t('profile.deletion.suspensionKept', { days })}
        />
      )}
      {plan.cardRefunds.map(({ cardLast4, amountPaise }) => (
        <MenuRow
          key={cardLast4}
          icon={CreditCard}
          label={t('profile.deletion.cardRefund', { amount: formatRupees(amountPaise) })}
          caption={t('profile.deletion.cardRefundHint', { last4: cardLast4 })}
        />
      ))}
      {payoutPaise > 0 && (
        <MenuRow
          icon={Wallet}
          label={t('profile.deletion.payout', { amount: formatRupees(payoutPaise) })}
          caption={upiId ? t('profile.deletion.payoutTo', { upiId }) : undefined}
        />
      )}
      <MenuRow
        icon={Eraser}
        tone="danger"
        label={t('profile.deletion.erased')}
        caption={t('profile.deletion.erasedHint')}
      />
      <MenuRow
        icon={Archive}
        tone="neutral"
        label={t('profile.deletion.kept')}
        caption={t('profile.deletion.keptHint', { days })}
      />
    </MenuGroup>
  );
}
