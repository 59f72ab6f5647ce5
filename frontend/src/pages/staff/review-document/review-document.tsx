import { isUndated, type DocumentCase } from '@humraah/contract';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import { useDocumentCase } from '@/api/staff';
import { EmptyState, Notice, Screen, ScrollIntoView } from '@/components';
import { ZoomablePhoto } from '@/features/photos/zoomable-photo';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { AddExpiry } from './components/add-expiry';
import { ApproveWithExpiry } from './components/approve-with-expiry';
import { ClaimedDetails } from './components/claimed-details';
import { Decision } from './components/decision';

export function ReviewDocumentPage({
  route,
  navigation,
}: ScreenProps<'ReviewDocument'>): ReactElement {
  const query = useDocumentCase(route.params.id);
  const document = query.data;

  if (document === null) {
    return (
      <Screen title={t('staff.queues.documents.title')}>
        <EmptyState
          icon={FileX}
          title={t('staff.document.gone')}
          message={t('staff.document.goneHint')}
          action={{ label: t('staff.document.backToQueue'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!document) {
    return <WaitingScreen title={t('staff.queues.documents.title')} query={query} />;
  }
  const title = t(`verification.document.${document.docType}`);
  return (
    <Screen
      title={title}
      toolbar={<ZoomablePhoto source={photoSource(document.imageUrl)} label={title} />}
      footer={<Actions key={document.id} document={document} />}
    >
      {document.id !== route.params.id && (
        <ScrollIntoView key={document.id}>
          <Notice
            tone="warning"
            message={t('staff.document.renamed', { name: document.user.name })}
          />
        </ScrollIntoView>
      )}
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

function Actions({ document }: { document: DocumentCase }): ReactElement {
  const { status, docType, expiresOn } = document;
  if (isUndated(document)) return <AddExpiry id={document.id} />;
  if (status !== 'pending')
    return <Notice tone="neutral" message={t(`staff.document.${status}`)} />;
  return (
    <>
      {docType !== 'id' && !expiresOn && <ApproveWithExpiry document={document} />}
      <Decision document={document} />
    </>
  );
}
