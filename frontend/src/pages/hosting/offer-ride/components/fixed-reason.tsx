import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';

export function FixedReason({ of }: { of: 'route' | 'time' | 'price' }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={Lock} size={14} color="textMuted" />
      <Column grow>
        <Text variant="caption">{t(`hosting.edit.fixed.${of}`)}</Text>
      </Column>
    </Row>
  );
}
