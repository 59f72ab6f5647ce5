import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { Card, SwitchRow } from '@humraah/frontend/src/components';
import { useEffect, useState, type ReactElement } from 'react';

import { chooseLongTrips, readLongTrips } from '../dev-server';

export function LongTripsSection(): ReactElement | null {
  const [chosen, setChosen] = useState<{ goFar: boolean }>();
  useEffect(() => {
    // A server without simulated people has no such route, and the section stays hidden.
    readLongTrips().then(setChosen, () => undefined);
  }, []);

  if (!chosen) return null;
  return (
    <Card>
      <SwitchRow
        label="Simulated riders go over 30 km"
        caption="Drive one, and you are offered the way back as seats"
        value={chosen.goFar}
        onChange={(goFar) => void chooseLongTrips(goFar).then(setChosen, showFailure)}
      />
    </Card>
  );
}
