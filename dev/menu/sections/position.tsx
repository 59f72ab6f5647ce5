import { Card, Chip, Column, Row, SwitchRow } from '@humraah/frontend/src/components';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { PRETEND_PLACES } from '../pretend/places';
import { pretendToBeAt, usePretendPose } from '../pretend/position';

export function PositionSection(): ReactElement {
  const pose = usePretendPose();
  return (
    <Card>
      <Column gap="sm">
        <SwitchRow
          icon={MapPin}
          label="Pretend to be in Bengaluru"
          caption="A driver or host moves along the route."
          value={pose !== null}
          onChange={(isOn) => pretendToBeAt(isOn ? PRETEND_PLACES.Koramangala : null)}
        />
        {pose && (
          <Row wrap>
            {Object.entries(PRETEND_PLACES).map(([name, place]) => (
              <Chip
                key={name}
                label={name}
                selected={pose.lat === place.lat && pose.lon === place.lon}
                onPress={() => pretendToBeAt(place)}
              />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}
