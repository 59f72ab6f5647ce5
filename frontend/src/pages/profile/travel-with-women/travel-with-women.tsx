import type { User } from '@humraah/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { refreshProfile } from '@/api/profile';
import { Button, ConfirmDialog, MenuGroup, MenuRow, Notice, Screen, Text } from '@/components';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { STATUS_TONES } from '@/features/verification/signs';
import { t } from '@/i18n';
import { useTravelWithWomen, type TravelWithWomen } from './use-travel-with-women';

export function TravelWithWomenPage(): ReactElement {
  const page = useTravelWithWomen();
  const me = page.query.data;
  if (!me) return <WaitingScreen title={t('companions.women.title')} query={page.query} />;

  return (
    <Screen
      title={t('companions.women.title')}
      onRefresh={refreshProfile}
      footer={<Actions me={me} page={page} />}
    >
      <Status me={me} page={page} />
      <MenuGroup>
        <MenuRow
          icon={UsersRound}
          tone="seats"
          label={t('companions.women.rides')}
          caption={t('companions.women.ridesHint')}
        />
        <MenuRow
          icon={CarTaxiFront}
          tone="warning"
          label={t('companions.women.driver')}
          caption={t('companions.women.driverHint')}
        />
      </MenuGroup>
      <Notice tone="neutral" icon={Lock} message={t('companions.women.privacy')} />
      <ConfirmDialog
        visible={page.isRemoving}
        destructive
        title={t('companions.women.removeQuestion')}
        message={t('companions.women.removeOutcome')}
        confirmLabel={t('companions.women.removeConfirm')}
        loading={page.isSaving}
        onConfirm={page.remove}
        onCancel={page.keep}
      />
    </Screen>
  );
}

interface PartProps {
  me: User;
  page: TravelWithWomen;
}

function Status({ me: { womanRecord }, page }: PartProps): ReactElement {
  if (womanRecord === 'none') return <Text variant="bodyLarge">{t('companions.women.intro')}</Text>;
  const message =
    womanRecord === 'pending' && page.needsId
      ? t('companions.women.needsId')
      : t(`companions.women.status.${womanRecord}`);
  return <Notice tone={STATUS_TONES[womanRecord]} message={message} />;
}

function Actions({ me, page }: PartProps): ReactElement {
  if (me.womanRecord === 'approved') {
    return (
      <Button
        variant="quietDanger"
        label={t('companions.women.remove')}
        onPress={page.askToRemove}
      />
    );
  }
  if (me.womanRecord === 'pending') {
    return (
      <>
        <Button
          variant="quiet"
          label={t('companions.women.withdraw')}
          loading={page.isSaving}
          onPress={page.remove}
        />
        {page.needsId && <Button label={t('companions.women.sendId')} onPress={page.sendId} />}
      </>
    );
  }
  return (
    <>
      {me.idVerified && (
        <Text variant="caption" align="center">
          {t('companions.women.recheck')}
        </Text>
      )}
      <Button label={t('companions.women.ask')} loading={page.isSaving} onPress={page.request} />
    </>
  );
}
