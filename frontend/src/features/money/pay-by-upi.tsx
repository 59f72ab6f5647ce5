import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useIsOnline } from '@/api/connection';
import { Button, MenuGroup, MenuRow, Notice, Row, Sheet, Text } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';

import { CopyableValue } from './copyable-value';
import { ANY_UPI_APP, buildUpiLink, IOS_UPI_APPS, type UpiRequest } from './upi-link';

interface PayByUpiProps {
  request: UpiRequest;
  /** What to do when the link does not work, as banks often refuse one to a personal ID. */
  advice: string;
  variant: 'primary' | 'tonal';
  /** This button, for paying by QR code, stands beside the one that opens a UPI app. */
  qrButton: ReactNode;
}

/** No result comes back from a UPI app, so opening one marks nothing as paid. */
export function PayByUpi({ request, advice, variant, qrButton }: PayByUpiProps): ReactElement {
  const isOnline = useIsOnline();
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const [attempt, setAttempt] = useState<'opened' | 'failed'>();
  const apps = [...IOS_UPI_APPS, { name: t('money.upi.otherApp'), address: ANY_UPI_APP }];

  async function openApp(address: string): Promise<void> {
    setIsChoosingApp(false);
    const hasOpened = await device().links.open(buildUpiLink(request, address));
    setAttempt(hasOpened ? 'opened' : 'failed');
  }

  return (
    <>
      <CopyableValue
        label={t('money.upi.id')}
        value={request.upiId}
        copyLabel={t('money.upi.copy')}
        copiedMessage={t('money.upi.copied')}
      />
      {request.note ? (
        <CopyableValue
          label={t('money.upi.note')}
          value={request.note}
          copyLabel={t('money.upi.copyNote')}
          copiedMessage={t('money.upi.noteCopied')}
        />
      ) : null}
      <Row align="stretch">
        <Button
          grow
          variant={variant}
          size="small"
          label={t('money.upi.open')}
          disabled={!isOnline}
          onPress={() =>
            Platform.OS === 'android' ? openApp(ANY_UPI_APP) : setIsChoosingApp(true)
          }
        />
        {qrButton}
      </Row>
      {attempt === 'failed' && (
        <Notice tone="warning" title={t('money.upi.noApp')} message={advice} />
      )}
      {attempt === 'opened' && (
        <Text variant="caption">{t('money.upi.ifRefused', { advice })}</Text>
      )}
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
