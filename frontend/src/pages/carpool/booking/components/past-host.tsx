import type { ReactElement } from 'react';

import { Card } from '@/components';
import { ChatButton, PersonRow } from '@/features/trips';
import type { Seat } from '../booked-ride';

export function PastHost({ seat: { booking, ride } }: { seat: Seat }): ReactElement {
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
