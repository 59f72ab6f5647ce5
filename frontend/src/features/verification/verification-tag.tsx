import type { VerificationStatus } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Tag } from '@/components/tag';
import { t } from '@/i18n';
import { STATUS_TONES } from './signs';

export function VerificationTag({ status }: { status: VerificationStatus }): ReactElement {
  return <Tag status tone={STATUS_TONES[status]} label={t(`verification.status.${status}`)} />;
}
