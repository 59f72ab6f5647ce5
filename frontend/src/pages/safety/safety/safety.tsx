import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { showFailure } from '@/api/describe-failure';
import {
  Card,
  Column,
  Icon,
  IconTile,
  MenuGroup,
  MenuRow,
  Row,
  Screen,
  SectionTitle,
  Text,
  Touchable,
} from '@/components';
import { PersonRow, ReportsSection } from '@/features/trips';
import { OTHER_ROLES } from '@/features/trips/names';
import { ShareSheet } from '@/features/trips/share-sheet';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { SosButton } from './components/sos-button';
import { SosStatus } from './components/sos-status';
import { useStyles } from './safety.style';
import { useSafety } from './use-safety';

const ADVICE = ['plate', 'pin', 'leave'] as const;

export function SafetyPage({ route }: ScreenProps<'Safety'>): ReactElement {
  const styles = useStyles();
  const { tripRef } = route.params;
  const { trip, contacts, sos, call112, textContacts, openContacts, ...screen } =
    useSafety(tripRef);
  const hasContacts = contacts.length > 0;
  const names = contacts.map(({ name }) => name).join(', ');
  const howContactsAreTold = screen.serverTextsSos ? 'sos.tells' : 'sos.opensSmsApp';
  const whoIsTold = hasContacts ? t(howContactsAreTold, { names }) : t('sos.tellsStaff');

  return (
    <Screen title={t('trips.safety.title')}>
      <Touchable onPress={() => void call112()} style={styles.call}>
        <Row gap="lg">
          <IconTile icon={Phone} tone="danger" size={56} round />
          <Column grow>
            <Text variant="hero" color="onPrimary">
              {t('trips.safety.call')}
            </Text>
            <Text color="onPrimary">{t('trips.safety.callCaption')}</Text>
          </Column>
        </Row>
      </Touchable>

      {sos.current ? (
        <SosStatus
          reply={sos.current.reply}
          isFirstTry={sos.isFirstTry}
          here={screen.here}
          onSendAgain={screen.sendSos}
          onSafe={sos.end}
        />
      ) : (
        <SosButton caption={`${whoIsTold} ${t('sos.secret')}`} onSend={screen.sendSos} />
      )}

      <MenuGroup>
        <MenuRow
          icon={MessageSquareText}
          tone="danger"
          label={t(hasContacts ? 'trips.safety.text' : 'trips.safety.textAnyone')}
          caption={t(hasContacts ? 'trips.safety.textCaption' : 'trips.safety.textAnyoneCaption', {
            names,
          })}
          onPress={() => void textContacts()}
        />
        {screen.hasLiveLink && (
          <MenuRow
            icon={Share2}
            tone="info"
            label={t('trips.share.title')}
            caption={t('trips.safety.shareCaption')}
            onPress={() => void screen.share().catch(showFailure)}
          />
        )}
        <MenuRow
          icon={UsersRound}
          label={t(hasContacts ? 'trips.safety.contacts' : 'trips.safety.addContacts')}
          onPress={openContacts}
        />
      </MenuGroup>

      {trip?.otherUser && (
        <Card>
          <PersonRow
            user={trip.otherUser}
            role={OTHER_ROLES[trip.role]}
            vehicle={trip.role === 'driver' ? null : trip.vehicle}
          />
        </Card>
      )}

      <ReportsSection tripRef={tripRef} />

      <Column gap="sm">
        <SectionTitle title={t('trips.safety.adviceTitle')} />
        {ADVICE.map((advice) => (
          <Row key={advice} gap="sm" align="flex-start">
            <Icon icon={Check} color="primary" />
            <Column grow>
              <Text color="textSecondary">{t(`trips.safety.advice.${advice}`)}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <ShareSheet tripRef={tripRef} visible={screen.isSharing} onClose={screen.closeSharing} />
    </Screen>
  );
}
