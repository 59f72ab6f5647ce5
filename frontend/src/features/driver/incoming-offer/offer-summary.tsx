import { formatRupees, nameDestination } from '@humraah/contract';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { Column, Row, Text } from '@/components';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { describePickupTime } from '../describe-pickup-time';
import { CountdownRing } from './countdown-ring';
import { useStyles } from './incoming-offer.style';
import type { OfferDetailsProps } from './offer-details';

export function OfferSummary({ offer, secondsLeft }: OfferDetailsProps): ReactElement {
  const styles = useStyles();
  const { offerWindowS } = useRules().taxi;
  const title = t('driver.offer.notificationTitle', {
    fare: formatRupees(offer.fareEstimatePaise),
  });
  return (
    <Row gap="md" style={styles.summary}>
      <Column grow>
        <Text role="heading" variant="section">
          {`${title} · ${t(`common.paymentMethod.${offer.paymentMethod}`)}`}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {t('driver.offer.notificationBody', {
            distance: formatDistance(offer.pickupDistanceM),
            place: nameDestination(offer.stops),
          })}
        </Text>
        {offer.scheduledAt && (
          <Text variant="label" color="warning">
            {describePickupTime(offer.scheduledAt)}
          </Text>
        )}
      </Column>
      <CountdownRing
        secondsLeft={Math.min(secondsLeft, offerWindowS)}
        totalSeconds={offerWindowS}
        size={44}
      />
    </Row>
  );
}
