import type { LatLon } from '@humraah/contract';
import { useState, type ReactElement } from 'react';

import { Platform } from 'react-native';
import { showToast } from '@/components/toast';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { findObstacle } from './engine/health';
import { ownCar } from './engine/own-car';
import { BackgroundSheet, ObstacleSheet, type BackgroundAnswer } from './permission-sheets';

interface Preparation {
  /** Returns the car's position, or null if the user cancelled or the phone could not be located. */
  prepare: () => Promise<LatLon | null>;
  /** Render this anywhere on the screen. */
  sheet: ReactElement | null;
}

/**
 * Asks for the location permissions before a driver goes online or a host starts a ride. Android
 * and iOS both require the foreground permission before the background one.
 */
export function usePrepareToDrive(): Preparation {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  async function prepare(): Promise<LatLon | null> {
    const { location } = device();
    if (await findObstacle()) await location.requestForegroundPermission();
    const obstacle = await findObstacle();
    if (obstacle) {
      setSheet(<ObstacleSheet obstacle={obstacle} onClose={() => setSheet(null)} />);
      return null;
    }

    if (await canAskForBackground()) {
      const answer = await explainBackground();
      if (answer === 'cancel') return null;
      if (answer === 'ask') await location.requestBackgroundPermission();
    }
    return locateCar();
  }

  async function explainBackground(): Promise<BackgroundAnswer> {
    // Apple rejects a sheet that can be dismissed before its prompt, and shows our reason itself.
    if (Platform.OS === 'ios') return 'ask';
    const answer = await new Promise<BackgroundAnswer>((resolve) =>
      setSheet(<BackgroundSheet onAnswer={resolve} />),
    );
    setSheet(null);
    return answer;
  }

  return { prepare, sheet };
}

async function canAskForBackground(): Promise<boolean> {
  const status = await device().location.getBackgroundPermission();
  return status === 'undetermined' || status === 'denied';
}

async function locateCar(): Promise<LatLon | null> {
  const result = await device().location.getPosition();
  if (result.status !== 'found') {
    showToast(t('tracking.noFix'));
    return null;
  }
  ownCar.moveTo(result.fix);
  return { lat: result.fix.lat, lon: result.fix.lon };
}
