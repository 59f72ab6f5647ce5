import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { refreshQueries } from '@humraah/frontend/src/api/query-client';
import { Card, Chip, Column, Row, showToast, Text } from '@humraah/frontend/src/components';
import type { ReactElement } from 'react';

import { advanceClock } from '../dev-server';
import { movePretendPosition, secondsToNextStop } from '../pretend/position';

const SKIPS_S = {
  '1 min': 60,
  '5 min': 300,
  '15 min': 900,
  '1 hour': 3600,
  '6 hours': 21_600,
  '1 day': 86_400,
};

async function skipAhead(label: string, seconds: number): Promise<void> {
  // First, so that a trip which began a moment ago is driven through the skip too.
  await movePretendPosition();
  // The skip ends at the next stop, where the driver has something to do.
  const toStopS = secondsToNextStop();
  await advanceClock(Math.min(seconds, toStopS));
  await movePretendPosition();
  showToast(toStopS < seconds ? 'Skipped to the next stop' : `Skipped ${label} ahead`);
  await refreshQueries();
}

export function ClockSection({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <Card>
      <Column gap="sm">
        <Text role="heading" variant="row">
          Skip ahead
        </Text>
        <Row wrap>
          {Object.entries(SKIPS_S).map(([label, seconds]) => (
            <Chip
              key={label}
              label={label}
              onPress={() => {
                onDone();
                skipAhead(label, seconds).catch(showFailure);
              }}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
