import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactElement } from 'react';

import { describeFailure } from '@/api/describe-failure';
import { Button, Notice, Row, Screen } from '@/components';
import { Outcome } from '@/components/outcome';
import type { PickedPhoto } from '@/device/device';
import { UploadProgress } from '@/features/photos/upload-progress';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import type { DocumentSlot } from '@/features/verification/checklist';
import { t } from '@/i18n';
import type { DocumentUpload } from '../use-send-document';

interface CheckPhotoProps {
  slot: DocumentSlot;
  photo: PickedPhoto;
  progress: number;
  upload: DocumentUpload;
}

export function CheckPhoto({ slot, photo, progress, upload }: CheckPhotoProps): ReactElement {
  const title = t(`verification.document.${slot.docType}`);

  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={{ uri: photo.previewUri }} label={title} />}
      footer={
        <>
          {upload.isSending && <UploadProgress progress={progress} />}
          <Row gap="md">
            <Button
              grow
              variant="secondary"
              label={t('verification.send.retake')}
              disabled={upload.isSending}
              onPress={upload.retake}
            />
            <Button
              grow
              label={t('verification.send.submit')}
              loading={upload.isSending}
              onPress={() => upload.send(photo)}
            />
          </Row>
        </>
      }
    >
      {upload.error && <Notice tone="danger" message={describeFailure(upload.error)} />}
      <Outcome
        icon={ScanEye}
        tone="info"
        title={t('verification.send.check')}
        message={t('verification.send.checkHint')}
      />
    </Screen>
  );
}
