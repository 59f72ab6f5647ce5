import Bell from 'lucide-react-native/icons/bell';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import Venus from 'lucide-react-native/icons/venus';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { refreshProfile } from '@/api/profile';
import { MenuGroup, MenuRow, Notice, Screen } from '@/components';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { VerificationTag } from '@/features/verification/verification-tag';
import { t } from '@/i18n';
import type { TabProps } from '@/router/routes';
import { CallsRow } from './components/calls-row';
import { Identity } from './components/identity';
import { LanguageRow } from './components/language-row';
import { SignOutRow } from './components/sign-out-row';

export function ProfilePage({ navigation: { navigate } }: TabProps<'Profile'>): ReactElement {
  const query = useMe();
  const me = query.data;

  if (!me) {
    return <WaitingScreen title={t('shell.tabs.Profile')} query={query} />;
  }
  return (
    <Screen hero={<Identity me={me} />} onRefresh={refreshProfile}>
      {me.suspendedReason ? (
        <Notice
          tone="danger"
          title={t('profile.suspended')}
          message={me.suspendedReason}
          action={{ label: t('profile.help.contact'), onPress: () => navigate('Help') }}
        />
      ) : null}
      {me.roles.includes('verifier') && (
        <MenuGroup>
          <MenuRow
            icon={ClipboardCheck}
            tone="info"
            label={t('staff.title')}
            caption={t('staff.menuHint')}
            onPress={() => navigate('StaffDesk')}
          />
        </MenuGroup>
      )}

      <MenuGroup title={t('profile.groups.earn')}>
        <MenuRow
          icon={ShieldCheck}
          label={t('verification.title')}
          caption={t('profile.menu.verificationHint')}
          trailing={<VerificationTag status={me.verificationStatus} />}
          onPress={() => navigate('Verification')}
        />
        <MenuRow
          icon={CarTaxiFront}
          tone="warning"
          label={t('profile.menu.drive')}
          caption={t('profile.menu.driveHint')}
          onPress={() => navigate('DriverConsole')}
        />
        <MenuRow
          icon={UsersRound}
          tone="seats"
          label={t('profile.menu.offeredRides')}
          caption={t('profile.menu.offeredRidesHint')}
          onPress={() => navigate('OfferedRides')}
        />
      </MenuGroup>

      <MenuGroup title={t('profile.groups.account')}>
        <MenuRow
          icon={MapPin}
          tone="dropOff"
          label={t('profile.places.title')}
          onPress={() => navigate('SavedPlaces')}
        />
        <MenuRow
          icon={CreditCard}
          label={t('profile.menu.paymentMethods')}
          value={t(`common.paymentMethod.${me.defaultPaymentMethod}`)}
          onPress={() => navigate('PaymentMethods')}
        />
        <MenuRow
          icon={HeartHandshake}
          tone="danger"
          label={t('profile.contacts.title')}
          onPress={() => navigate('EmergencyContacts')}
        />
        <CallsRow allowsCalls={me.allowsCalls ?? false} />
        <MenuRow
          icon={Venus}
          tone="dropOff"
          label={t('companions.women.title')}
          onPress={() => navigate('TravelWithWomen')}
        />
        <MenuRow
          icon={Bell}
          tone="seats"
          label={t('profile.menu.notifications')}
          onPress={() => navigate('Notifications')}
        />
        <LanguageRow />
      </MenuGroup>

      <MenuGroup>
        <MenuRow
          icon={LifeBuoy}
          tone="neutral"
          label={t('profile.help.title')}
          onPress={() => navigate('Help')}
        />
        <SignOutRow />
        <MenuRow
          icon={Trash2}
          destructive
          label={t('profile.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuGroup>
    </Screen>
  );
}
