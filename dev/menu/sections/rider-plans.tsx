import { RIDER_PLANS, type RiderPlan } from '@humraah/dev-server/client/rider-plans';
import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { readLiveTrips } from '@humraah/frontend/src/api/trips';
import { Button, Card, Chip, Column, Row, Text } from '@humraah/frontend/src/components';
import { useEffect, useState, type ReactElement } from 'react';

import { chooseRiderPlan, moveRidersDropOff, readRiderPlan } from '../dev-server';

const CHANGES = [
  { label: 'My rider changes the drop-off', isFar: false },
  { label: 'My rider asks to go much further', isFar: true },
];

export function RiderPlansSection({ onDone }: { onDone: () => void }): ReactElement | null {
  const [isDriving] = useState(() => readLiveTrips().some(({ role }) => role === 'driver'));
  const [chosen, setChosen] = useState<{ plan: RiderPlan }>();
  useEffect(() => {
    // A server without simulated people has no such route, and the section stays hidden.
    readRiderPlan().then(setChosen, () => undefined);
  }, []);

  function changeDropOff(isFar: boolean): void {
    onDone();
    moveRidersDropOff(isFar).catch(showFailure);
  }

  if (!chosen) return null;
  return (
    <Card>
      <Column gap="sm">
        <Text role="heading" variant="row">
          Simulated taxi riders
        </Text>
        <Row wrap>
          {Object.entries(RIDER_PLANS).map(([plan, label]) => (
            <Chip
              key={plan}
              label={label}
              selected={plan === chosen.plan}
              onPress={() => void chooseRiderPlan(plan).then(setChosen, showFailure)}
            />
          ))}
        </Row>
        {isDriving &&
          CHANGES.map(({ label, isFar }) => (
            <Button
              key={label}
              variant="secondary"
              size="small"
              label={label}
              onPress={() => changeDropOff(isFar)}
            />
          ))}
      </Column>
    </Card>
  );
}
