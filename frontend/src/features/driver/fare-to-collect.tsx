import { formatRupees, type Payment } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { t } from '@/i18n';

/** Links to the trip of a cash or UPI fare that the driver has not marked as received. */
export function FareToCollect({ fare }: { fare: Payment | undefined }): ReactElement | null {
  const navigation = useNavigation();
  const tripId = fare?.tripRef;
  if (!tripId) return null;

  return (
    <Notice
      tone="warning"
      icon={Banknote}
      message={t('driver.console.toCollect', {
        amount: formatRupees(fare.amountPaise),
        name: fare.payerName,
      })}
      action={{
        label: t('driver.console.collect'),
        onPress: () => navigation.navigate('DriverTrip', { tripId }),
      }}
    />
  );
}
