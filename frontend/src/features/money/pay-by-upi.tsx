import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';
import { Button } from '@/components/button';
import { Column } from '@/components/column';
import { IconButton } from '@/components/icon-button';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { ANY_UPI_APP, buildUpiLink, IOS_UPI_APPS, type UpiRequest } from './upi-link';

interface PayByUpiProps {
  request: UpiRequest;
  /** What to do when the link does not work, as banks often refuse one to a personal ID. */
  advice: string;
  variant: 'primary' | 'tonal';
}

/** No result comes back from a UPI app, so opening one marks nothing as paid. */
export function PayByUpi({ request, advice, variant }: PayByUpiProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const apps = [...IOS_UPI_APPS, { name: t('money.upi.otherApp'), address: ANY_UPI_APP }];

  async function openApp(address: string): Promise<void> {
    setIsChoosingApp(false);
    setHasFailed(!(await device().links.open(buildUpiLink(request, address))));
  }

  async function copyId(): Promise<void> {
    await device().links.copy(request.upiId);
    showToast(t('money.upi.copied'), { kind: 'success' });
  }

  return (
    <>
      <Row style={styles.well}>
        <Column grow>
          <Text variant="caption">{t('money.upi.id')}</Text>
          <Text variant="row" selectable>
            {request.upiId}
          </Text>
        </Column>
        <IconButton icon={Copy} label={t('money.upi.copy')} onPress={copyId} />
      </Row>
      {hasFailed ? (
        <Notice tone="warning" title={t('money.upi.noApp')} message={advice} />
      ) : (
        <Text variant="caption">{t('money.upi.ifRefused', { advice })}</Text>
      )}
      <Button
        variant={variant}
        icon={Smartphone}
        label={t('money.upi.open')}
        disabled={!isOnline}
        onPress={() => (Platform.OS === 'android' ? openApp(ANY_UPI_APP) : setIsChoosingApp(true))}
      />
      <Sheet
        visible={isChoosingApp}
        title={t('money.upi.chooseApp')}
        onClose={() => setIsChoosingApp(false)}
      >
        <MenuGroup>
          {apps.map(({ name, address }) => (
            <MenuRow
              key={address}
              icon={Smartphone}
              label={name}
              onPress={() => openApp(address)}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  well: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
