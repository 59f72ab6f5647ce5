import {
  formatRupees,
  isLegOpen,
  istMoment,
  type Commute,
  type CommuteLeg,
} from '@humraah/contract';
import { Fragment, type ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Button, Card, Column, Divider, Row, Text, Touchable } from '@/components';
import { explainLeg, nameLeg, timeOf, type LegOfCommute } from '@/features/commutes/describe-leg';
import { LegPicture } from '@/features/commutes/leg-picture';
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

function LegRow({ commute, leg, onPress }: LegOfCommute & { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const explanation = explainLeg(useRules(), { commute, leg });
  const isOpen = isLegOpen(leg);
  const isUncertain = leg.obstacle !== null || leg.seat?.isConfirmed === false;
  return (
    <Touchable disabled={!isOpen && leg.status !== 'skipped'} onPress={onPress} style={styles.leg}>
      <LegPicture leg={leg} size={44} />
      <Column grow>
        <Text variant="badge" color={isOpen ? 'textSecondary' : 'textMuted'} numberOfLines={2}>
          {t('commutes.leg.to', { time: timeOf(leg), place: leg.destination.label })}
        </Text>
        <Text variant="row" color={isOpen ? 'heading' : 'textMuted'} numberOfLines={2}>
          {nameLeg(leg)}
        </Text>
        {explanation ? (
          <Text variant="caption" color={isUncertain ? 'warning' : 'textMuted'}>
            {explanation}
          </Text>
        ) : null}
      </Column>
      {leg.pricePaise !== null && <Price pricePaise={leg.pricePaise} seat={leg.seat} />}
    </Touchable>
  );
}

function Price({
  pricePaise,
  seat,
}: {
  pricePaise: number;
  seat: CommuteLeg['seat'];
}): ReactElement {
  const styles = useStyles();
  const taxiFare = formatRupees(pricePaise + (seat?.savedPaise ?? 0));
  return (
    <Column align="flex-end">
      <Text variant="title" color={seat ? 'primary' : 'heading'}>
        {formatRupees(pricePaise)}
      </Text>
      {!seat && <Text variant="caption">{t('commutes.leg.estimate')}</Text>}
      {seat && seat.savedPaise > 0 && (
        <Text
          variant="caption"
          aria-label={t('commutes.leg.byTaxi', { fare: taxiFare })}
          style={styles.struck}
        >
          {taxiFare}
        </Text>
      )}
    </Column>
  );
}
