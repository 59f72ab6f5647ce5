import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import { useDocumentCase } from '@/api/staff';
import { Notice, Screen } from '@/components';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { ClaimedDetails } from './components/claimed-details';
import { Decision } from './components/decision';

export function ReviewDocumentPage({ route }: ScreenProps<'ReviewDocument'>): ReactElement {
  const query = useDocumentCase(route.params.id);
  const document = query.data;

  if (!document) {
    return <WaitingScreen title={t('staff.queues.documents.title')} query={query} />;
  }
  const title = t(`verification.document.${document.docType}`);
  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={photoSource(document.imageUrl)} label={title} />}
      footer={
        document.status === 'pending' ? (
          <Decision document={document} />
        ) : (
          <Notice tone="neutral" message={t(`staff.document.${document.status}`)} />
        )
      }
    >
      {document.plateHolderName !== null && (
        <Notice
          tone="warning"
          message={t('staff.document.plate.held', {
            holder: document.plateHolderName,
            name: document.user.name,
          })}
        />
      )}
      <ClaimedDetails document={document} />
    </Screen>
  );
}
