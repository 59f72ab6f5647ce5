import { formatRupees, type Offer } from '@humraah/contract';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRules } from '@/api/config';
import { Column, RatingLabel, RouteRail, Row, Tag, Text } from '@/components';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';
import { describePickupTime } from '../describe-pickup-time';
import { CountdownRing } from './countdown-ring';
import { useStyles } from './incoming-offer.style';

export interface OfferDetailsProps {
  offer: Offer;
  secondsLeft: number;
}

export function OfferDetails({ offer, secondsLeft }: OfferDetailsProps): ReactElement {
  const styles = useStyles();
  const { offerWindowS } = useRules().taxi;
  const { rider, scheduledAt, pickupDurationS } = offer;
  const toPickup = pickupDurationS
    ? t('driver.offer.toPickupIn', { duration: formatDuration(pickupDurationS) })
    : t('driver.offer.toPickup');

  return (
    <>
      <Column gap="xs">
        <Row gap="md">
          <Column grow>
            <Text role="heading" variant="section" color="primary">
              {t('driver.offer.title')}
            </Text>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.fare}>
              {formatRupees(offer.fareEstimatePaise)}
            </Text>
          </Column>
          <CountdownRing
            secondsLeft={Math.min(secondsLeft, offerWindowS)}
            totalSeconds={offerWindowS}
            size={72}
          />
        </Row>
        <Row gap="sm" wrap>
          <Tag label={t(`common.paymentMethod.${offer.paymentMethod}`)} tone="brand" />
          {offer.wait && (
            <Tag
              label={t('taxiOptions.thereAndBack.summary', {
                duration: formatDuration(offer.wait.durationS),
              })}
              tone="info"
              icon={Repeat}
            />
          )}
          {scheduledAt && (
            <Tag label={describePickupTime(scheduledAt)} tone="warning" icon={Clock} />
          )}
          <Text variant="label" numberOfLines={1} style={styles.riderName}>
            {rider.name}
          </Text>
          <RatingLabel rating={rider.ratingAvg} />
        </Row>
      </Column>
      <Row gap="sm" align="stretch">
        <Figure value={formatDistance(offer.pickupDistanceM)} label={toPickup} />
        <Figure
          value={formatDistance(offer.distanceM)}
          label={t('driver.offer.trip', { duration: formatDuration(offer.durationS) })}
        />
      </Row>
      <OfferRoute stops={offer.stops} />
    </>
  );
}

/** Several stops on the way share one line, so that the driver sees where the trip ends. */
function OfferRoute({ stops }: Pick<Offer, 'stops'>): ReactElement {
  const rail = stops.map(({ label, area }) => ({ label, caption: area }));
  const [pickup, ...onTheWay] = rail;
  const dropOff = onTheWay.pop();
  if (!pickup || !dropOff || onTheWay.length < 2) {
    return <RouteRail stops={rail} compact={onTheWay.length > 0} />;
  }
  const caption = t('driver.offer.via', {
    number: onTheWay.length,
    places: onTheWay.map(({ label }) => label).join(', '),
  });
  return <RouteRail stops={[{ ...pickup, caption }, dropOff]} compact />;
}

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="hero">{value}</Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
