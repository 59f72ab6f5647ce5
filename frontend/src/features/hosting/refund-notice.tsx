import { formatRupees, type Booking } from '@humraah/contract';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Notice } from '@/components';
import { t } from '@/i18n';
import { sumPaid } from './bookings';

/** Says what is refunded if these bookings end, or draws nothing if nobody has paid. */
export function RefundNotice({ bookings }: { bookings: Booking[] }): ReactElement | null {
  const { inAppPaise, directPaise } = sumPaid(bookings);
  const sentences = [
    inAppPaise > 0 && t('hosting.cancel.refunded', { amount: formatRupees(inAppPaise) }),
    directPaise > 0 && t('hosting.cancel.handedBack', { amount: formatRupees(directPaise) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Notice tone="warning" icon={Undo2} message={sentences.join(' ')} />;
}
