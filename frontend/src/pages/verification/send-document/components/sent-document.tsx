import type { Verification } from '@humraah/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import { Card, DetailRow, Notice, Screen } from '@/components';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import { VerificationTag } from '@/features/verification/verification-tag';
import { t } from '@/i18n';
import { formatDayTime } from '@/i18n/format';

export function SentDocument({ document }: { document: Verification }): ReactElement {
  const title = t(`verification.document.${document.docType}`);
  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={photoSource(document.imageUrl)} label={title} />}
    >
      <Card>
        <DetailRow
          label={t('verification.send.status')}
          value={<VerificationTag status={document.status} />}
        />
        <DetailRow
          label={t('verification.send.sentAt')}
          value={formatDayTime(document.createdAt)}
        />
      </Card>
      <Notice tone="neutral" icon={Lock} message={t('verification.privacy')} />
    </Screen>
  );
}
