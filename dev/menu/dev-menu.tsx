import { MenuGroup, MenuRow } from '@humraah/frontend/src/components';
import { useSession } from '@humraah/frontend/src/store/session-store';
import { makeStyles } from '@humraah/frontend/src/theme';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BannerHost } from './banner';
import { sendTestPush } from './fake-push';
import { Panel } from './panel';
import { CardsSection } from './sections/cards';
import { ClockSection } from './sections/clock';
import { CommuteSection } from './sections/commute';
import { LongTripsSection } from './sections/long-trips';
import { PeopleSection } from './sections/people';
import { PositionSection } from './sections/position';
import { RiderPlansSection } from './sections/rider-plans';
import { TaxiMishapsSection } from './sections/taxi-mishaps';
import { TextsSection } from './sections/texts';
import { showSmsBanners } from './sms-banners';

export function DevMenu(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const isSignedOut = useSession(({ status }) => status === 'signed_out');
  const [isLocked, setIsLocked] = useState(false);
  const showsTexts = isSignedOut || isLocked;
  useEffect(() => (showsTexts ? showSmsBanners() : undefined), [showsTexts]);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
      <BannerHost />
      {isOpen && (
        <Panel title="Dev menu" testID="dev-menu" onClose={close}>
          <ClockSection onDone={close} />
          {!isSignedOut && <CommuteSection onDone={close} />}
          <PeopleSection onDone={close} />
          <PositionSection />
          <LongTripsSection />
          <TaxiMishapsSection onDone={close} />
          <RiderPlansSection onDone={close} />
          <TextsSection isLocked={isLocked} onLock={setIsLocked} />
          <MenuGroup>
            <MenuRow
              icon={Bell}
              tone="warning"
              label="Send a test push"
              disabled={isSignedOut}
              onPress={() => {
                close();
                sendTestPush();
              }}
            />
          </MenuGroup>
          <CardsSection onDone={close} />
        </Panel>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  // No wider than a screen's margin, so that it covers none of the app's controls.
  handle: {
    position: 'absolute',
    top: '34%',
    right: 0,
    width: spacing.lg,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.banner,
    opacity: 0.7,
  },
  grip: { width: 3, height: 24, borderRadius: radii.full, backgroundColor: colors.bannerAccent },
}));
