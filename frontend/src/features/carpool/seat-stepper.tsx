import { MAX_SEATS } from '@humraah/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Icon, Row, Stepper } from '@/components';
import { t } from '@/i18n';

interface SeatStepperProps {
  seats: number;
  max?: number;
  onChange: (seats: number) => void;
}

export function SeatStepper({ seats, max = MAX_SEATS, onChange }: SeatStepperProps): ReactElement {
  return (
    <Row>
      <Icon icon={Users} size={18} color="textSecondary" />
      <Stepper label={t('carpool.seats')} value={seats} max={max} onChange={onChange} />
    </Row>
  );
}
