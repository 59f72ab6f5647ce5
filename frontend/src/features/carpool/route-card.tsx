import type { CarpoolRide, RideMatch } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components';
import { formatDay } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { LegMap } from './leg-map';
import { LegStops, RideStops } from './ride-stops';
import { DurationTag } from './ride-tags';

interface RouteCardProps {
  ride: CarpoolRide;
  leg: RideMatch | null;
  children?: ReactNode;
}

/** Shows the map, day and stops of a passenger's leg of a ride. */
export function RouteCard({ ride, leg, children }: RouteCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card padded={false}>
      <LegMap ride={ride} leg={leg} />
      <Column gap="md" style={styles.body}>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="section">
            {formatDay(leg?.boardAt ?? ride.departAt)}
          </Text>
          {leg && <DurationTag leg={leg} />}
        </Row>
        {leg ? <LegStops ride={ride} leg={leg} /> : <RideStops ride={ride} />}
        {children}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ body: { padding: spacing.lg } }));
