import { isLegOpen, istMoment, type Commute, type CommuteLeg } from '@humraah/contract';
import { Fragment, type ReactElement } from 'react';

import { Button, Card, Divider, Row, Text } from '@/components';
import { LegRow } from '@/features/commutes/leg-row';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { useStyles } from '../commute.style';
import type { Overlay } from '../use-commute';

interface DayCardProps {
  commute: Commute;
  date: string;
  legs: CommuteLeg[];
  onOpen: (overlay: Overlay) => void;
}

export function DayCard({ commute, date, legs, onOpen }: DayCardProps): ReactElement {
  const styles = useStyles();
  const day = formatDay(istMoment(date));
  return (
    <Card variant="large" padded={false}>
      <Row style={styles.dayHeading}>
        <Text role="heading" variant="section" style={styles.dayName}>
          {day}
        </Text>
        {legs.some(isLegOpen) && (
          <Button
            variant="quiet"
            size="small"
            label={t('commutes.skipDay.open')}
            accessibilityLabel={`${t('commutes.skipDay.open')}: ${day}`}
            onPress={() => onOpen({ kind: 'skipDay', date })}
          />
        )}
      </Row>
      {legs.map((leg, idx) => (
        <Fragment key={leg.id}>
          {idx > 0 && <Divider />}
          <LegRow
            commute={commute}
            leg={leg}
            onPress={() => onOpen({ kind: 'leg', legId: leg.id })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
