import type { DocumentCase } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { api } from '@/api/api';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { Button, ConfirmDialog, Row, showToast } from '@/components';
import { NoteSheet } from '@/features/server-data/note-sheet';
import { t } from '@/i18n';

const COMMON_REASONS = ['blurred', 'cutOff', 'mismatch', 'expired'] as const;

export function Decision({ document }: { document: DocumentCase }): ReactElement {
  const { id, user, plateHolderName } = document;
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);
  const [isMovingPlate, setIsMovingPlate] = useState(false);

  function backToQueue(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  const approve = useAction(api.approveDocument, {
    onSuccess: () => {
      showToast(t('staff.document.approved'), { kind: 'success' });
      backToQueue();
    },
    onError: (error) => {
      setIsMovingPlate(false);
      showFailure(error);
    },
  });

  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        label={t('staff.document.reject')}
        disabled={approve.isPending}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        grow
        label={t('staff.document.approve')}
        loading={approve.isPending}
        onPress={() => (plateHolderName === null ? approve.mutate({ id }) : setIsMovingPlate(true))}
      />
      {plateHolderName !== null && (
        <ConfirmDialog
          visible={isMovingPlate}
          destructive
          title={t('staff.document.plate.question', { name: user.name })}
          message={t('staff.document.plate.outcome', { holder: plateHolderName })}
          confirmLabel={t('staff.document.plate.confirm')}
          loading={approve.isPending}
          onConfirm={() => approve.mutate({ id, movesPlate: true })}
          onCancel={() => setIsMovingPlate(false)}
        />
      )}
      {isRejecting && (
        <NoteSheet
          title={t('staff.document.rejectTitle')}
          subtitle={t('staff.document.rejectHint', { name: user.name })}
          field={{ label: t('staff.reason'), multiline: true }}
          suggestions={COMMON_REASONS.map((reason) => ({
            label: t(`staff.document.reasons.${reason}.label`),
            text: t(`staff.document.reasons.${reason}.text`),
          }))}
          confirmLabel={t('staff.document.confirmReject')}
          destructive
          send={(reason) => api.rejectDocument({ id, reason })}
          doneMessage={t('staff.document.rejected')}
          onDone={backToQueue}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
