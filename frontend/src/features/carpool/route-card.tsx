import type { CarpoolRide, RideMatch } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components';
import { formatDay } from '@/i18n/format';
import { makeStyles } from '@/theme';
import { MatchMap } from './match-map';
import { MatchStops, RideStops } from './ride-stops';
import { DurationTag } from './ride-tags';

interface RouteCardProps {
  ride: CarpoolRide;
  match: RideMatch | null;
  children?: ReactNode;
}

/** Shows the map, day and stops of a passenger's part of a ride. */
export function RouteCard({ ride, match, children }: RouteCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card padded={false}>
      <MatchMap ride={ride} match={match} />
      <Column gap="md" style={styles.body}>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="section">
            {formatDay(match?.boardAt ?? ride.departAt)}
          </Text>
          {match && <DurationTag match={match} />}
        </Row>
        {match ? <MatchStops ride={ride} match={match} /> : <RideStops ride={ride} />}
        {children}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ body: { padding: spacing.lg } }));
