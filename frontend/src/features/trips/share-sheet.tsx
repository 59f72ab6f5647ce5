import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { showFailure } from '@/api/describe-failure';
import { useShareLink } from '@/api/trips';
import { Button, Column, Sheet, showToast, Skeleton } from '@/components';
import { device } from '@/device/current';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';

interface ShareProps {
  tripRef: string;
  onClose: () => void;
}

export function ShareSheet({ visible, ...props }: ShareProps & { visible: boolean }): ReactElement {
  return (
    <Sheet
      visible={visible}
      title={t('trips.share.title')}
      subtitle={t('trips.share.subtitle')}
      onClose={props.onClose}
    >
      <ShareOptions {...props} />
    </Sheet>
  );
}

function ShareOptions({ tripRef, onClose }: ShareProps): ReactElement {
  const link = useShareLink(tripRef);

  async function send(url: string): Promise<void> {
    onClose();
    await device().links.share(t('trips.share.text', { url }));
  }

  async function copy(url: string): Promise<void> {
    onClose();
    await device().links.copy(url);
    showToast(t('trips.share.copied'), { kind: 'success' });
  }

  return (
    <QueryView query={link} skeleton={<Skeleton height={120} radius={24} />}>
      {({ url }) => (
        <Column gap="md">
          <Button
            icon={Share2}
            label={t('trips.share.send')}
            onPress={() => void send(url).catch(showFailure)}
          />
          <Button
            icon={Copy}
            variant="secondary"
            label={t('trips.share.copy')}
            onPress={() => void copy(url).catch(showFailure)}
          />
        </Column>
      )}
    </QueryView>
  );
}
