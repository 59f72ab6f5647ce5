import { translateReason } from '@humraah/contract';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components';
import { getLanguage, t } from '@/i18n';

interface RejectionNoticeProps {
  reason: string;
  style?: StyleProp<ViewStyle>;
}

export function RejectionNotice({ reason, style }: RejectionNoticeProps): ReactElement {
  return (
    <Notice
      tone="danger"
      title={t('verification.whyRejected')}
      message={translateReason(reason, getLanguage())}
      style={style}
    />
  );
}
