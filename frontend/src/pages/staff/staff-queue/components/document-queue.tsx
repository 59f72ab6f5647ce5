import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { api } from '@/api/api';
import { Card, MenuRow, Text } from '@/components';
import { DOCUMENT_ICONS } from '@/features/verification/signs';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { QueueList } from './queue-list';

export function DocumentQueue(): ReactElement {
  const navigation = useNavigation();
  return (
    <QueueList queue="documents" load={api.listPendingDocuments}>
      {({ id, docType, user, createdAt }) => (
        <Card padded={false}>
          <MenuRow
            icon={DOCUMENT_ICONS[docType]}
            tone="info"
            label={user.name}
            caption={t(`verification.document.${docType}`)}
            trailing={<Text variant="caption">{formatAgo(createdAt)}</Text>}
            onPress={() => navigation.navigate('ReviewDocument', { id })}
          />
        </Card>
      )}
    </QueueList>
  );
}
