import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { usePapers } from '@/api/verification';
import { Button, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { PhotoProblemNotice } from '@/features/photos/photo-problem-notice';
import { usePhotoDraft } from '@/features/photos/use-photo-draft';
import { findDocument } from '@/features/verification/checklist';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { CheckPhoto } from './components/check-photo';
import { Guide } from './components/guide';
import { SentDocument } from './components/sent-document';

export function SendDocumentPage({ route }: ScreenProps<'SendDocument'>): ReactElement {
  const slot = route.params;
  const papers = usePapers();
  const draft = usePhotoDraft({ subject: 'document', document: slot });
  const sent = papers.data && findDocument(papers.data, slot);

  if (draft.photo) return <CheckPhoto slot={slot} photo={draft.photo} draft={draft} />;
  if (sent && sent.status !== 'rejected') return <SentDocument document={sent} />;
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
      {sent?.reason ? (
        <Notice tone="danger" title={t('verification.whyRejected')} message={sent.reason} />
      ) : null}
      <QueryView query={papers}>{() => <Guide docType={slot.docType} />}</QueryView>
    </Screen>
  );
}
