import { formatRupees, type DeletionPlan } from '@humraah/contract';
import Archive from 'lucide-react-native/icons/archive';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { MenuGroup, MenuRow } from '../../../components';
import { t } from '../../../i18n';

export function Consequences({ plan }: { plan: DeletionPlan }): ReactElement {
  const { upcomingTrips, duesPaidPaise, duesWrittenOffPaise, payoutPaise, upiId } = plan;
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
          tone="neutral"
          label={t('profile.deletion.duesWrittenOff', {
            amount: formatRupees(duesWrittenOffPaise),
          })}
        />
      )}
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
        caption={t('profile.deletion.keptHint')}
      />
    </MenuGroup>
  );
}
