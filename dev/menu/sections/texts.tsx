import { formatPhone } from '@humraah/contract';
import { showFailure } from '@humraah/frontend/src/api/describe-failure';
import { Card, Column, SwitchRow, Text } from '@humraah/frontend/src/components';
import { formatTime } from '@humraah/frontend/src/i18n/format';
import { useEffect, useState, type ReactElement } from 'react';

import { lockPhones, readRecentSms, type Sms } from '../dev-server';

interface TextsSectionProps {
  isLocked: boolean;
  onLock: (isLocked: boolean) => void;
}

export function TextsSection({ isLocked, onLock }: TextsSectionProps): ReactElement {
  const [texts, setTexts] = useState<Sms[]>([]);
  useEffect(() => {
    readRecentSms().then(
      (recent) => {
        setTexts(recent.items);
        onLock(recent.isLocked);
      },
      // The menu also opens with no signal, and the list is then empty.
      () => undefined,
    );
  }, [onLock]);

  return (
    <Card>
      <Text role="heading" variant="row">
        Text messages
      </Text>
      <SwitchRow
        label="Text me as if my phone were locked"
        caption="Each new text then shows in a banner"
        value={isLocked}
        onChange={(value) => void lockPhones(value).then(() => onLock(value), showFailure)}
      />
      {texts.map(({ phone, text, sentAt }, idx) => (
        <Column key={idx}>
          <Text variant="caption">{`${formatPhone(phone)} · ${formatTime(sentAt)}`}</Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
