import type { DocumentCase } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { api } from '../../../api/api';
import { useAction } from '../../../api/use-action';
import { Button, Row, showToast } from '../../../components';
import { NoteSheet } from '../../../components/staff/note-sheet';
import { t } from '../../../i18n';

const COMMON_REASONS = ['blurred', 'cutOff', 'mismatch', 'expired'] as const;

export function Decision({ document }: { document: DocumentCase }): ReactElement {
  const { id, user } = document;
  const navigation = useNavigation();
  const [isRejecting, setIsRejecting] = useState(false);

  function backToQueue(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  const approve = useAction(api.approveDocument, {
    onSuccess: () => {
      showToast(t('staff.document.approved'), { kind: 'success' });
      backToQueue();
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
        onPress={() => approve.mutate({ id })}
      />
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
