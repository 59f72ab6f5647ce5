import type { Verification } from '@humraah/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import { Button, Card, DetailRow, Notice, Screen } from '@/components';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import { VerificationTag } from '@/features/verification/verification-tag';
import { t } from '@/i18n';
import { formatDayTime, formatFullDate } from '@/i18n/format';

interface SentDocumentProps {
  document: Verification;
  onRenew: () => void;
}

export function SentDocument({ document, onRenew }: SentDocumentProps): ReactElement {
  const validUntil = document.status === 'approved' ? document.expiresOn : null;
  const title = t(`verification.document.${document.docType}`);
  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={photoSource(document.imageUrl)} label={title} />}
      footer={
        validUntil !== null && (
          <Button variant="secondary" label={t('verification.expiry.renew')} onPress={onRenew} />
        )
      }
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
        {validUntil !== null && (
          <DetailRow
            label={t('verification.expiry.validUntil')}
            value={formatFullDate(validUntil)}
          />
        )}
      </Card>
      <Notice tone="neutral" icon={Lock} message={t('verification.privacy')} />
    </Screen>
  );
}
