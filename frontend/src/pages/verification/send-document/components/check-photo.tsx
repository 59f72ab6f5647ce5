import { useNavigation } from '@react-navigation/native';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useEffect, type ReactElement } from 'react';

import { withPhoto } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { describeFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, Notice, Row, Screen, showToast } from '@/components';
import { Outcome } from '@/components/outcome';
import { UploadProgress } from '@/features/photos/upload-progress';
import type { PhotoDraft } from '@/features/photos/use-photo-draft';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import type { DocumentSlot } from '@/features/verification/checklist';
import type { PickedPhoto } from '@/device/device';
import { t } from '@/i18n';

interface CheckPhotoProps {
  slot: DocumentSlot;
  photo: PickedPhoto;
  draft: PhotoDraft;
}

export function CheckPhoto({ slot, photo, draft }: CheckPhotoProps): ReactElement {
  const navigation = useNavigation();
  const title = t(`verification.document.${slot.docType}`);

  async function upload(): Promise<void> {
    try {
      await withPhoto(photo).sendDocument(slot, draft.trackUpload());
    } catch (error) {
      // This refusal means that an earlier upload arrived and only its reply was lost.
      if (!isRefusal(error, 'document_in_review')) throw error;
    }
  }
  // A failure is shown beside the photo, which stays for another try.
  const send = useAction(upload, { onError: () => undefined });

  useEffect(() => {
    if (!send.isSuccess) return;
    showToast(t('verification.send.sent'), { kind: 'success' });
    navigation.goBack();
  }, [send.isSuccess, navigation]);

  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={{ uri: photo.previewUri }} label={title} />}
      footer={
        <>
          {send.isPending && <UploadProgress progress={draft.progress} />}
          <Row gap="md">
            <Button
              grow
              variant="secondary"
              label={t('verification.send.retake')}
              disabled={send.isPending}
              onPress={draft.discard}
            />
            <Button
              grow
              label={t('verification.send.submit')}
              loading={send.isPending}
              onPress={() => send.mutate()}
            />
          </Row>
        </>
      }
    >
      {send.error && <Notice tone="danger" message={describeFailure(send.error)} />}
      <Outcome
        icon={ScanEye}
        tone="info"
        title={t('verification.send.check')}
        message={t('verification.send.checkHint')}
      />
    </Screen>
  );
}
