import type { RideCheck, RideCheckReason } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, IconTile, Notice, Text } from '@/components';
import { AnnouncedText } from '@/components/announced-text';
import { Footer } from '@/components/footer';
import { Overlay } from '@/components/overlay';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { useStyles } from './ride-check-question.style';
import { useCheckToShow, useRideCheck } from './use-ride-check';

const ICONS: Record<RideCheckReason, LucideIcon> = {
  off_route: RouteOff,
  long_stop: CirclePause,
  silent: LocateOff,
  ended_short: MapPinOff,
  ended_moving: CarFront,
};

/** Covers whichever screen is open while a ride check waits for this traveller's answer. */
export function RideCheckQuestion(): ReactElement | null {
  const check = useCheckToShow();
  return check && <QuestionCard key={check.id} check={check} />;
}

function QuestionCard({ check }: { check: RideCheck }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { sayFine, getHelp } = useRideCheck(check);
  const { guestName } = check;

  return (
    <Overlay>
      <View role="alertdialog" aria-modal style={[styles.scrim, { paddingTop: top }]}>
        <Animated.View entering={SlideInDown} style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Column gap="sm" align="center">
              <IconTile icon={ICONS[check.reason]} tone="warning" size={56} round />
              <AnnouncedText role="heading" variant="hero" align="center">
                {t('rideCheck.title')}
              </AnnouncedText>
              <Text variant="bodyLarge" color="textSecondary" align="center">
                {t(`rideCheck.reason.${check.reason}`)}
              </Text>
              <Text variant="caption" color="textMuted" align="center">
                {t('rideCheck.private', { time: formatTime(check.askedAt) })}
              </Text>
            </Column>
            {guestName !== null && (
              <Notice tone="warning" message={t('rideCheck.forGuest', { name: guestName })} />
            )}
            {check.alertsStaffAt && <StaffAlertNotice at={check.alertsStaffAt} />}
          </ScrollView>
          <Footer>
            <Button label={t('rideCheck.help')} variant="danger" onPress={getHelp} />
            <Button
              label={t(guestName ? 'rideCheck.guestIsFine' : 'rideCheck.fine')}
              variant="secondary"
              onPress={sayFine}
            />
          </Footer>
        </Animated.View>
      </View>
    </Overlay>
  );
}

function StaffAlertNotice({ at }: { at: string }): ReactElement {
  const phrase = useSecondsUntil(at) > 0 ? 'rideCheck.willAlert' : 'rideCheck.hasAlerted';
  return <Notice icon={ShieldCheck} message={t(phrase, { time: formatTime(at) })} />;
}
