import { translateReason, type Verification } from '@humraah/contract';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components';
import { getLanguage, t } from '@/i18n';
import { formatFullDate } from '@/i18n/format';

interface RejectionNoticeProps {
  document: Verification | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Says why a document must be sent again, if it must. */
export function RejectionNotice({ document, style }: RejectionNoticeProps): ReactElement | null {
  if (!document?.reason) return null;
  if (document.expiresOn) {
    const message = t('verification.expiry.expiredOn', {
      date: formatFullDate(document.expiresOn),
    });
    return <Notice tone="danger" message={message} style={style} />;
  }
  return (
    <Notice
      tone="danger"
      title={t('verification.whyRejected')}
      message={translateReason(document.reason, getLanguage())}
      style={style}
    />
  );
}
