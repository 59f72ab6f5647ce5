import type { TaxiTrip } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { Button, Row } from '@/components';
import { CancelSheet } from '@/features/taxi/cancel-sheet';
import { openQuoteForReturn, openQuoteLike, openQuoteToChange } from '@/features/taxi/open-quote';
import { t } from '@/i18n';

export function RiderActions({ trip }: { trip: TaxiTrip }): ReactElement {
  const [isCancelling, setIsCancelling] = useState(false);
  const { status, wait } = trip;

  if (status === 'scheduled') {
    return (
      <Row gap="md">
        <Button
          grow
          variant="secondary"
          label={t('trips.detail.cancel')}
          onPress={() => setIsCancelling(true)}
        />
        <Button grow label={t('trips.detail.change')} onPress={() => openQuoteToChange(trip)} />
        <CancelSheet trip={trip} visible={isCancelling} onClose={() => setIsCancelling(false)} />
      </Row>
    );
  }
  return (
    <Row gap="md">
      {status === 'completed' && !wait && (
        <Button
          grow
          variant="secondary"
          label={t('trips.detail.bookReturn')}
          onPress={() => openQuoteForReturn(trip)}
        />
      )}
      <Button
        grow
        label={t('trips.detail.bookAgain')}
        onPress={() => openQuoteLike(trip, { payment: null })}
      />
    </Row>
  );
}
