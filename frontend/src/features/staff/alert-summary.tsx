import { formatPlate, type SafetyAlert } from '@humraah/contract';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Column, IconTile, Row, Tag, Text } from '@/components';
import { nameOf } from '@/features/trips/names';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { useSession } from '@/store/session-store';

/** Shows who needs help, why, and who is handling it. It goes inside a Card. */
export function AlertSummary({ alert }: { alert: SafetyAlert }): ReactElement {
  const now = useNow(15_000);
  const { user, role, plate, closedAt } = alert;
  const facts = [formatAgo(alert.raisedAt, now), plate && formatPlate(plate)];
  return (
    <Row gap="md" align="flex-start">
      <IconTile
        icon={Siren}
        tone={closedAt ? 'neutral' : 'danger'}
        size={44}
        round
        solid={!closedAt}
      />
      <Column grow gap="xs" align="flex-start">
        <Text variant="title">{describeMainCause(alert)}</Text>
        <Text weight="medium">{`${nameOf(user)} · ${t(`trips.role.${role}`)}`}</Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        <HandlingTag alert={alert} />
      </Column>
    </Row>
  );
}

/** An SOS outranks every other cause. Otherwise the latest one says most. */
export function describeMainCause({ causes }: SafetyAlert): string {
  const cause = causes.includes('sos') ? 'sos' : (causes.at(-1) ?? 'sos');
  return t(`alerts.cause.${cause}.title`);
}

function HandlingTag({ alert: { closedAt, takenBy } }: { alert: SafetyAlert }): ReactElement {
  const myId = useSession((session) => session.userId);
  if (!takenBy) return <Tag status tone="danger" label={t('alerts.state.waiting')} />;

  const name = nameOf(takenBy);
  if (closedAt) return <Tag status tone="neutral" label={t('alerts.state.closed', { name })} />;
  const label = takenBy.id === myId ? t('alerts.state.yours') : t('alerts.state.taken', { name });
  return <Tag status tone="info" label={label} />;
}
