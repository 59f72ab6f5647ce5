import { readyReasons, type DocumentCase } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button, ConfirmDialog, Row } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { getLanguage, t } from '@/i18n';
import { useReviewDocument } from '../use-review-document';
import { ApproveWithExpiry } from './approve-with-expiry';
import { WomanRecordSheet } from './woman-record-sheet';

const COMMON_REASONS = ['blurred', 'cutOff', 'mismatch', 'expired'] as const;

export function Decision({ document }: { document: DocumentCase }): ReactElement {
  const { user, plateHolderName } = document;
  const review = useReviewDocument(document);

  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        label={t('staff.document.reject')}
        disabled={review.isApproving}
        onPress={review.openRejection}
      />
      {document.expiresOn ? (
        <ApproveWithExpiry document={document} isMainAction />
      ) : (
        <Button
          grow
          label={t('staff.document.approve')}
          loading={review.isApproving}
          onPress={review.approve}
        />
      )}
      {plateHolderName !== null && (
        <ConfirmDialog
          visible={review.isMovingPlate}
          destructive
          title={t('staff.document.plate.question', { name: user.name })}
          message={t('staff.document.plate.outcome', { holder: plateHolderName })}
          confirmLabel={t('staff.document.plate.confirm')}
          loading={review.isApproving}
          onConfirm={review.confirmPlateMove}
          onCancel={review.cancelPlateMove}
        />
      )}
      <WomanRecordSheet
        visible={review.isDecidingRecord}
        name={user.name}
        onDecide={review.decideRecord}
        onClose={review.closeRecord}
      />
      {review.isRejecting && (
        <NoteSheet
          title={t('staff.document.rejectTitle')}
          subtitle={t('staff.document.rejectHint', { name: user.name })}
          field={{ label: t('staff.reason'), multiline: true }}
          suggestions={COMMON_REASONS.map((reason) => ({
            label: t(`staff.document.reasons.${reason}`),
            text: readyReasons[reason][getLanguage()],
          }))}
          confirmLabel={t('staff.document.confirmReject')}
          destructive
          send={review.reject}
          doneMessage={t('staff.document.rejected')}
          onDone={review.backToQueue}
          onClose={review.closeRejection}
        />
      )}
    </Row>
  );
}
