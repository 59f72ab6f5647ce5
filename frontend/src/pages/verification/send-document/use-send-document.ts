import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { withPhoto } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useAction } from '@/api/use-action';
import { usePapers, type Papers } from '@/api/verification';
import { showToast } from '@/components';
import type { PickedPhoto } from '@/device/device';
import { usePhotoDraft, type PhotoDraft } from '@/features/photos/use-photo-draft';
import { expiresSoon, findDocument, type DocumentSlot } from '@/features/verification/checklist';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';

export interface DocumentUpload {
  isSending: boolean;
  error: Error | null;
  send: (photo: PickedPhoto) => void;
  retake: () => void;
}

interface SendDocumentScreen extends DocumentUpload {
  slot: DocumentSlot;
  papers: UseQueryResult<Papers>;
  draft: PhotoDraft;
  sent: ReturnType<typeof findDocument>;
  /** The screen asks for a photo, instead of showing the one that was sent. */
  needsPhoto: boolean;
  renew: () => void;
}

export function useSendDocument({
  navigation,
  route,
}: ScreenProps<'SendDocument'>): SendDocumentScreen {
  const { recoveredPhoto, ...slot } = route.params;
  const papers = usePapers();
  const draft = usePhotoDraft({ subject: 'document', document: slot }, recoveredPhoto);
  const sent = papers.data && findDocument(papers.data, slot);
  const [isRenewing, setIsRenewing] = useState(false);

  async function upload(photo: PickedPhoto): Promise<void> {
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

  function retake(): void {
    send.reset();
    draft.discard();
  }

  return {
    slot,
    papers,
    draft,
    sent,
    needsPhoto: !sent || sent.status === 'rejected' || expiresSoon(sent) || isRenewing,
    renew: () => setIsRenewing(true),
    isSending: send.isPending,
    error: send.error,
    send: send.mutate,
    retake,
  };
}
