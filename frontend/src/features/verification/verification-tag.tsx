import type { VerificationStatus } from '@humraah/contract';
import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { Tag } from '@/components/tag';
import { STATUS_TONES } from './signs';

export function VerificationTag({ status }: { status: VerificationStatus }): ReactElement {
  return <Tag status tone={STATUS_TONES[status]} label={t(`verification.status.${status}`)} />;
}
