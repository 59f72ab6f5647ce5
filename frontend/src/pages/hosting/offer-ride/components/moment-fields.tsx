import { istDate, istMoment } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';

import { useRules } from '@/api/config';
import { FieldMessage, Row } from '@/components';
import { MomentField } from '@/features/carpool/moment-field';
import { useNow } from '@/hooks/use-now';
import { t } from '@/i18n';

interface MomentFieldsProps {
  of: 'departure' | 'return';
  value: string;
  error?: string;
  hint?: string;
  onChange: (value: string) => void;
}

/** Shows a date field beside a time field. */
export function MomentFields({
  of,
  value,
  error,
  hint,
  onChange,
}: MomentFieldsProps): ReactElement {
  const now = useNow(60_000);
  const { publishMaxAheadS } = useRules().carpool;
  return (
    <>
      <Row gap="md" align="flex-end">
        {(['date', 'time'] as const).map((part) => (
          <MomentField
            key={part}
            part={part}
            label={t(`hosting.when.${of}.${part}`)}
            value={new Date(value)}
            // All of today is allowed, so that the day can be changed before the time.
            minimumDate={istMoment(istDate(now))}
            maximumDate={addSeconds(now, publishMaxAheadS)}
            isWrong={Boolean(error)}
            onChange={(picked) => onChange(picked.toISOString())}
          />
        ))}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </>
  );
}
