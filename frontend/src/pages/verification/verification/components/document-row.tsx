import type { ReactElement } from 'react';

import type { Papers } from '@/api/verification';
import { MenuRow } from '@/components';
import { findDocument, type DocumentSlot } from '@/features/verification/checklist';
import { DOCUMENT_ICONS, STATUS_TONES } from '@/features/verification/signs';
import { VerificationTag } from '@/features/verification/verification-tag';
import { RejectionNotice } from '@/features/verification/rejection-notice';
import { t } from '@/i18n';
import { useOpenSlot } from '../use-open-slot';
import { useStyles } from '../verification.style';

export function DocumentRow({
  papers,
  slot,
}: {
  papers: Papers;
  slot: DocumentSlot;
}): ReactElement {
  const styles = useStyles();
  const open = useOpenSlot(slot);
  const document = findDocument(papers, slot);
  const status = document?.status ?? 'none';

  return (
    <>
      <MenuRow
        icon={DOCUMENT_ICONS[slot.docType]}
        tone={STATUS_TONES[status]}
        label={t(`verification.document.${slot.docType}`)}
        caption={t(`verification.unlocks.${slot.docType}`)}
        trailing={<VerificationTag status={status} />}
        onPress={open}
      />
      {document?.reason ? <RejectionNotice reason={document.reason} style={styles.reason} /> : null}
    </>
  );
}
