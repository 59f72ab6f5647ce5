import type { Offer } from '@humraah/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { SlideInDown, SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDriverState } from '@/api/driver';
import { Button, Row } from '@/components';
import { Footer } from '@/components/footer';
import { Overlay } from '@/components/overlay';
import { useIsQrOnScreen } from '@/features/money/qr-on-screen';
import { useDuty } from '@/features/tracking/engine/duty';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { useStyles } from './incoming-offer.style';
import { OfferDetails, type OfferDetailsProps } from './offer-details';
import { OfferMap } from './offer-map';
import { OfferSummary } from './offer-summary';
import { useIncomingOffer } from './use-incoming-offer';

/** Covers whichever screen is open while an offer waits for this driver's answer. */
export function IncomingOffer(): ReactElement | null {
  const offer = useDriverState().data?.offer;
  const { isOnAnotherPhone } = useDuty();
  if (!offer || isOnAnotherPhone) return null;
  return <UnexpiredOffer key={offer.expiresAt} offer={offer} />;
}

function UnexpiredOffer({ offer }: { offer: Offer }): ReactElement | null {
  const secondsLeft = useSecondsUntil(offer.expiresAt);
  if (secondsLeft <= 0) return null;
  return <OfferCard offer={offer} secondsLeft={secondsLeft} />;
}

function OfferCard({ offer, secondsLeft }: OfferDetailsProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { accept, decline, isAccepting, isDeclining } = useIncomingOffer(offer.tripId);
  const isQrOnScreen = useIsQrOnScreen();

  const answerStyle = [styles.answer, !isQrOnScreen && styles.tallAnswer];
  const answers = (
    <Row gap="md">
      <Button
        label={t('driver.offer.decline')}
        variant="secondary"
        loading={isDeclining}
        disabled={isAccepting}
        onPress={decline}
        style={answerStyle}
      />
      <Button
        label={t('driver.offer.accept')}
        loading={isAccepting}
        disabled={isDeclining}
        onPress={accept}
        grow
        style={answerStyle}
      />
    </Row>
  );

  // A banner at the top leaves the code free to scan, and the button under it free to tap.
  if (isQrOnScreen) {
    return (
      <Portal>
        <Animated.View
          role="dialog"
          entering={SlideInUp}
          style={[styles.banner, { paddingTop: top }]}
        >
          <OfferSummary offer={offer} secondsLeft={secondsLeft} />
          {answers}
        </Animated.View>
      </Portal>
    );
  }

  return (
    <Overlay>
      <View role="dialog" aria-modal style={styles.cover}>
        <OfferMap offer={offer} />
        <Animated.View entering={SlideInDown} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <OfferDetails offer={offer} secondsLeft={secondsLeft} />
          </ScrollView>
          <Footer>{answers}</Footer>
        </Animated.View>
      </View>
    </Overlay>
  );
}
