import { formatPhone, type InputOf } from '@humraah/contract';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { Button, Column, Row, Text } from '@/components';
import { openOrCopy } from '@/features/links/open-outside';
import { t } from '@/i18n';

interface RingButtonProps {
  name: string;
  whose: InputOf<'viewPhone'>;
  /** This button shares the row. */
  beside?: ReactNode;
}

/** The number is fetched only on a tap, since each look is logged. It then stays, to be read out. */
export function RingButton({ name, whose, beside }: RingButtonProps): ReactElement {
  const ring = useAction(() => api.viewPhone(whose), {
    onSuccess: ({ phone }) => openOrCopy(`tel:${phone}`, formatPhone(phone)),
  });
  return (
    <Column gap="sm">
      {ring.data && (
        <Text variant="title" selectable>
          {formatPhone(ring.data.phone)}
        </Text>
      )}
      <Row gap="md">
        <Button
          grow
          size="small"
          variant="tonal"
          icon={Phone}
          label={t('alerts.person.call')}
          accessibilityLabel={t('alerts.person.callName', { name })}
          loading={ring.isPending}
          onPress={() => ring.mutate()}
        />
        {beside}
      </Row>
    </Column>
  );
}
