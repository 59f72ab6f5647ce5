import type { ReactElement } from 'react';

import { Card } from '@/components';
import { ChatButton, PersonRow } from '@/features/trips';
import type { BookedRide } from '../booked-ride';

export function PastHost({ booking, ride }: BookedRide): ReactElement {
  return (
    <Card>
      <PersonRow
        user={ride.host}
        role="host"
        vehicle={ride.vehicle}
        trailing={<ChatButton tripRef={booking.id} compact />}
      />
    </Card>
  );
}
