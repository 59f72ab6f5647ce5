import { TAXI_MISHAPS, type TaxiMishap } from '@humraah/dev-server/client/taxi-mishaps';
import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { Button, Card, Chip, Column, Row, Text } from '@humraah/frontend/src/components';
import { useIsOnDuty } from '@humraah/frontend/src/features/tracking/engine/duty';
import { useEffect, useState, type ReactElement } from 'react';

import { chooseTaxiMishap, moveDutyToSecondPhone, readTaxiMishap } from '../dev-server';

export function TaxiMishapsSection({ onDone }: { onDone: () => void }): ReactElement | null {
  const isOnDuty = useIsOnDuty();
  const [chosen, setChosen] = useState<{ mishap: TaxiMishap }>();
  useEffect(() => {
    // A server without simulated people has no such route, and the section stays hidden.
    readTaxiMishap().then(setChosen, () => undefined);
  }, []);

  if (!chosen) return null;
  return (
    <Card>
      <Column gap="sm">
        <Text role="heading" variant="row">
          Simulated taxi drivers
        </Text>
        <Row wrap>
          {Object.entries(TAXI_MISHAPS).map(([mishap, label]) => (
            <Chip
              key={mishap}
              label={label}
              selected={mishap === chosen.mishap}
              onPress={() => void chooseTaxiMishap(mishap).then(setChosen, showFailure)}
            />
          ))}
        </Row>
        {isOnDuty && (
          <Button
            variant="secondary"
            size="small"
            label="Move my duty to a second phone"
            onPress={() => {
              onDone();
              moveDutyToSecondPhone().catch(showFailure);
            }}
          />
        )}
      </Column>
    </Card>
  );
}
