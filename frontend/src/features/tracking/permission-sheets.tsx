import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Column } from '@/components/column';
import { IconTile } from '@/components/icon-tile';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { device } from '@/device/current';
import { t } from '@/i18n';
import type { Obstacle } from './engine/health';

export type BackgroundAnswer = 'ask' | 'skip' | 'cancel';

/** Explains background location, as Google Play requires before Android's own prompt. */
export function BackgroundSheet({
  onAnswer,
}: {
  onAnswer: (answer: BackgroundAnswer) => void;
}): ReactElement {
  return (
    <Sheet
      visible
      title={t('tracking.explain.title')}
      subtitle={t('tracking.explain.body')}
      onClose={() => onAnswer('cancel')}
    >
      <Reason icon={MapPin} text={t('tracking.explain.seen')} />
      <Reason icon={Route} text={t('tracking.explain.recorded')} />
      <Reason icon={EyeOff} text={t('tracking.explain.stops')} />
      <Notice message={t('tracking.explain.onAndroid')} />
      <Button label={t('common.continue')} onPress={() => onAnswer('ask')} />
      <Button variant="quiet" label={t('common.notNow')} onPress={() => onAnswer('skip')} />
    </Sheet>
  );
}

export function ObstacleSheet({
  obstacle,
  onClose,
}: {
  obstacle: Obstacle;
  onClose: () => void;
}): ReactElement {
  function openSettings(): void {
    const { links } = device();
    onClose();
    void (obstacle === 'servicesOff' ? links.openLocationSwitch() : links.openSettings());
  }

  return (
    <Sheet visible title={t(`tracking.problems.${obstacle}.title`)} onClose={onClose}>
      <Text variant="bodyLarge">{t(`tracking.problems.${obstacle}.body`)}</Text>
      <Button label={t('common.openSettings')} onPress={openSettings} />
    </Sheet>
  );
}

function Reason({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={icon} size={36} />
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
