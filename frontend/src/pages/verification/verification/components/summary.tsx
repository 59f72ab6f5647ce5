import { docTypeSchema, type VerificationStatus } from '@humraah/contract';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Papers } from '@/api/verification';
import { Column, Row, Text } from '@/components';
import { Outcome } from '@/components/outcome';
import { STATUS_TONES } from '@/features/verification/signs';
import { t } from '@/i18n';
import { useStyles } from '../verification.style';

const ICONS: Record<VerificationStatus, LucideIcon> = {
  none: ShieldCheck,
  pending: Hourglass,
  approved: BadgeCheck,
  rejected: ShieldAlert,
};

interface SummaryProps {
  papers: Papers;
  status: VerificationStatus;
}

export function Summary({ papers, status }: SummaryProps): ReactElement {
  const styles = useStyles();
  const steps = docTypeSchema.options;
  const approved = papers.documents.filter((document) => document.status === 'approved');
  const count = new Set(approved.map(({ docType }) => docType)).size;

  return (
    <Column gap="sm">
      <Outcome
        icon={ICONS[status]}
        tone={status === 'none' ? 'brand' : STATUS_TONES[status]}
        title={t(`verification.summary.${status}.title`)}
        message={t(`verification.summary.${status}.message`)}
      />
      {status !== 'approved' && (
        <Row gap="sm" justify="center" wrap>
          <Row gap="xs">
            {steps.map((step, idx) => (
              <View key={step} style={[styles.step, idx < count && styles.stepDone]} />
            ))}
          </Row>
          <Text variant="caption">
            {t('verification.progress', { count, total: steps.length })}
          </Text>
        </Row>
      )}
    </Column>
  );
}
