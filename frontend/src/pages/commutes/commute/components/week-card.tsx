import { istDate, istParts, type Commute } from '@humraah/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, IconTile, RouteRail, Text, Touchable } from '@/components';
import { nameLeg, signOf } from '@/features/commutes/describe-leg';
import { formatDay, formatWeekday } from '@/i18n/format';
import { SIGN_SIZE, useStyles } from '../commute.style';

interface WeekCardProps {
  commute: Commute;
  /** The first of these is today. */
  days: Date[];
  onChooseDay: (date: string) => void;
}

/** Shows the commute's two places above a strip of the week, which has a sign for each leg. */
export function WeekCard(props: WeekCardProps): ReactElement {
  const styles = useStyles();
  const { origin, destination } = props.commute;
  return (
    <Card variant="floating" padded={false}>
      <View style={styles.journey}>
        <RouteRail compact stops={[origin, destination]} />
      </View>
      <Divider />
      <View style={styles.strip}>
        {props.days.map((day, idx) => (
          <StripDay key={istDate(day)} {...props} day={day} isToday={idx === 0} />
        ))}
      </View>
    </Card>
  );
}

function StripDay({
  commute,
  onChooseDay,
  day,
  isToday,
}: WeekCardProps & { day: Date; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const legs = commute.legs.filter(({ date }) => date === istDate(day));
  const hasLegs = legs.length > 0;
  return (
    <Touchable
      aria-label={[formatDay(day), ...legs.map(nameLeg)].join(', ')}
      disabled={!hasLegs}
      onPress={() => onChooseDay(istDate(day))}
      style={[styles.stripDay, isToday && styles.stripToday]}
    >
      <Text
        variant="badge"
        color={isToday ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {formatWeekday(istParts(day).weekday)}
      </Text>
      <Text
        variant="row"
        weight={hasLegs ? 'bold' : 'regular'}
        color={hasLegs ? 'heading' : 'textMuted'}
      >
        {istParts(day).day}
      </Text>
      {/* A return keeps to the lower line when its outward leg is over. */}
      {legs[0]?.direction === 'return' && <View style={styles.noSign} />}
      {legs.map((leg) => (
        <IconTile key={leg.id} {...signOf(leg)} size={SIGN_SIZE} round />
      ))}
    </Touchable>
  );
}
