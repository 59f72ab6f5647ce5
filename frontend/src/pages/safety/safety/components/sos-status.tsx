import type { Sos } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import Headset from 'lucide-react-native/icons/headset';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';

import {
  AnnouncedText,
  Button,
  Column,
  ConfirmDialog,
  Icon,
  IconTile,
  Row,
  Text,
} from '@/components';
import { device } from '@/device/current';
import { LocationNotice } from '@/features/places/location-notice';
import type { CurrentLocation } from '@/features/places/use-current-location';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { useStyles } from '../safety.style';

const LOCATION_OBSTACLES: CurrentLocation['status'][] = [
  'denied',
  'blocked',
  'services_off',
  'approximate',
];

interface SosStatusProps {
  /** This is null until the server has the SOS. */
  reply: Sos | null;
  isFirstTry: boolean;
  here: CurrentLocation;
  onSendAgain: () => void;
  onSafe: () => void;
}

/** Says who has been told so far, and nothing that the server has not confirmed. */
export function SosStatus({
  reply,
  isFirstTry,
  here,
  onSendAgain,
  onSafe,
}: SosStatusProps): ReactElement {
  const styles = useStyles();
  const [isAsking, setIsAsking] = useState(false);
  const canLocate = !LOCATION_OBSTACLES.includes(here.status);
  const unsentTitle = isFirstTry ? 'sos.sending' : 'sos.waiting';

  return (
    <Column gap="md" style={[styles.sos, styles.sosContent]}>
      <Row gap="md">
        <IconTile icon={Siren} tone="danger" size={40} round solid />
        <Column grow>
          <AnnouncedText role="heading" variant="headline" color="danger">
            {t(reply ? 'sos.on' : unsentTitle)}
          </AnnouncedText>
        </Column>
      </Row>
      {reply && <Fact icon={Headset} text={t(`sos.staff.${reply.alertStatus}`)} />}
      {reply && <Fact icon={MessageSquareText} text={describeTexts(reply)} />}
      {reply && canLocate && <Fact icon={LocateFixed} text={describeFollowing(reply)} />}
      {!reply && !isFirstTry && <Text>{t('sos.keepsTrying')}</Text>}
      {!canLocate && <LocationNotice here={here} message={t('sos.noLocation')} />}
      {reply?.alertStatus === 'closed' && (
        <Button variant="danger" label={t('sos.again')} onPress={onSendAgain} />
      )}
      <Button
        variant="secondary"
        icon={ShieldCheck}
        label={t('sos.safe')}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        icon={ShieldCheck}
        title={t('sos.safeQuestion')}
        message={t('sos.safeMessage')}
        confirmLabel={t('sos.safeConfirm')}
        cancelLabel={t('sos.keepOn')}
        onConfirm={onSafe}
        onCancel={() => setIsAsking(false)}
      />
    </Column>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} color="danger" />
      <Column grow>
        <AnnouncedText>{text}</AnnouncedText>
      </Column>
    </Row>
  );
}

function describeTexts({ textedNames }: Sos): string {
  if (textedNames.length === 0) return t('sos.nobodyTexted');
  return t('sos.texted', { names: textedNames.join(', ') });
}

function describeFollowing({ endsAt }: Sos): string {
  const key = device().location.canTrackInBackground ? 'sos.following' : 'sos.followingWhileOpen';
  return t(key, { time: formatTime(endsAt) });
}
