import type { ReactElement } from 'react';

import type { Papers } from '@/api/verification';
import { MenuRow, Notice, Tag } from '@/components';
import {
  expiresSoon,
  findDocument,
  findValidUntil,
  hasExpired,
  type DocumentSlot,
} from '@/features/verification/checklist';
import { RejectionNotice } from '@/features/verification/rejection-notice';
import { DOCUMENT_ICONS, STATUS_TONES } from '@/features/verification/signs';
import { VerificationTag } from '@/features/verification/verification-tag';
import { t } from '@/i18n';
import { formatFullDate } from '@/i18n/format';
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
  const validUntil = findValidUntil(papers, slot);

  return (
    <>
      <MenuRow
        icon={DOCUMENT_ICONS[slot.docType]}
        tone={STATUS_TONES[status]}
        label={t(`verification.document.${slot.docType}`)}
        caption={
          validUntil
            ? t('verification.expiry.validUntilDate', { date: formatFullDate(validUntil) })
            : t(`verification.unlocks.${slot.docType}`)
        }
        trailing={
          document && hasExpired(document) ? (
            <Tag status tone="danger" label={t('verification.expiry.expired')} />
          ) : (
            <VerificationTag status={status} />
          )
        }
        onPress={open}
      />
      <RejectionNotice document={document} style={styles.reason} />
      {document && expiresSoon(document) && (
        <Notice
          tone="warning"
          message={t('verification.expiry.soon')}
          action={{ label: t('verification.expiry.renew'), onPress: open }}
          style={styles.reason}
        />
      )}
    </>
  );
}
