import {
  formatRupees,
  isPaidDirectly,
  type CarpoolRide,
  type PaymentMethod,
} from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Card, DetailRow, Divider, Icon, Row, Text } from '@/components';
import { describeSeats } from '@/features/carpool/describe-match';
import { SavingTag, SeatTags } from '@/features/carpool/ride-tags';
import { METHOD_ICONS } from '@/features/money/methods';
import { t } from '@/i18n';
import { useStyles } from '../ride-detail.style';

interface PriceCardProps {
  ride: CarpoolRide;
  seats: number;
  paymentMethod: PaymentMethod;
}

export function PriceCard({ ride, seats, paymentMethod }: PriceCardProps): ReactElement {
  const amountPaise = seats * ride.pricePerSeatPaise;
  return (
    <Card>
      <DetailRow
        strong
        label={t('carpool.total')}
        caption={describeSeats(seats, ride.pricePerSeatPaise)}
        value={formatRupees(amountPaise)}
      />
      <Row wrap>
        {ride.match && <SavingTag match={ride.match} amountPaise={amountPaise} />}
        <SeatTags ride={ride} />
      </Row>
      <Divider />
      <Term icon={METHOD_ICONS[paymentMethod]} words={describeWhenPaid(ride, paymentMethod)} />
      <Term icon={Undo2} words={t('carpool.ride.freeCancellation')} />
    </Card>
  );
}

function Term({ icon, words }: { icon: LucideIcon; words: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} size={18} color="textMuted" />
      <Text color="textSecondary" style={styles.fill}>
        {words}
      </Text>
    </Row>
  );
}

function describeWhenPaid({ instantBook }: CarpoolRide, method: PaymentMethod): string {
  if (isPaidDirectly(method)) return t('carpool.ride.paidToHost');
  return t(instantBook ? 'carpool.ride.chargedNow' : 'carpool.ride.chargedOnAccept');
}
