import type { DriverState } from '@humraah/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connection';
import { AnnouncedText, Column, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../driver-console.style';

const ICONS = { offline: Moon, online: Radio, onTrip: CarTaxiFront, noSignal: WifiOff };

function dutyOf({ online, tripId }: DriverState, hasSignal: boolean): keyof typeof ICONS {
  if (tripId) return 'onTrip';
  if (!online) return 'offline';
  return hasSignal ? 'online' : 'noSignal';
}

/** The banner is green while the driver is working, and dark while no request can reach them. */
export function DutyStatus({ state }: { state: DriverState }): ReactElement {
  const styles = useStyles();
  const duty = dutyOf(state, useIsOnline());
  const isWorking = duty === 'online' || duty === 'onTrip';
  const color = isWorking ? 'onHero' : 'onBanner';

  return (
    <Row gap="md" accessible style={[styles.status, isWorking && styles.workingStatus]}>
      <Icon icon={ICONS[duty]} size={26} color={color} />
      <Column grow>
        <AnnouncedText role="heading" variant="title" color={color}>
          {t(`driver.console.${duty}`)}
        </AnnouncedText>
        <Text variant="caption" color={color}>
          {t(`driver.console.${duty}Hint`)}
        </Text>
      </Column>
    </Row>
  );
}
