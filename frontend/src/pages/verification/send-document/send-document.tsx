import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { Button, Screen } from '@/components';
import { PhotoProblemNotice } from '@/features/photos/photo-problem-notice';
import { QueryView } from '@/features/server-data/query-view';
import { RejectionNotice } from '@/features/verification/rejection-notice';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { CheckPhoto } from './components/check-photo';
import { Guide } from './components/guide';
import { SentDocument } from './components/sent-document';
import { useSendDocument } from './use-send-document';

export function SendDocumentPage(props: ScreenProps<'SendDocument'>): ReactElement {
  const { slot, papers, draft, sent, needsPhoto, renew, ...upload } = useSendDocument(props);

  if (draft.photo)
    return <CheckPhoto slot={slot} photo={draft.photo} progress={draft.progress} upload={upload} />;
  if (sent && !needsPhoto) return <SentDocument document={sent} onRenew={renew} />;
  return (
    <Screen
      title={t(`verification.document.${slot.docType}`)}
      footer={
        papers.data && (
          <>
            <Button
              icon={Camera}
              label={t('profile.photo.take')}
              onPress={() => draft.pick('camera')}
            />
            <Button
              variant="quiet"
              size="small"
              label={t('profile.photo.choose')}
              onPress={() => draft.pick('library')}
            />
          </>
        )
      }
    >
      {draft.problem && <PhotoProblemNotice problem={draft.problem} />}
      <RejectionNotice document={sent} />
      <QueryView query={papers}>{() => <Guide docType={slot.docType} />}</QueryView>
    </Screen>
  );
}
