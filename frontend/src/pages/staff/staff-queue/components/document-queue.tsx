import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { api } from '@/api/api';
import { Card, Chip, ChipGroup, MenuRow, Text } from '@/components';
import { DOCUMENT_ICONS } from '@/features/verification/signs';
import { t } from '@/i18n';
import { formatAgo } from '@/i18n/format';
import { useStyles } from '../staff-queue.style';
import { QueueList } from './queue-list';

const LISTS = ['pending', 'undated'] as const;

export function DocumentQueue(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const [which, setWhich] = useState<(typeof LISTS)[number]>('pending');
  return (
    <>
      <View style={styles.filters}>
        <ChipGroup>
          {LISTS.map((list) => (
            <Chip
              key={list}
              label={t(`staff.document.lists.${list}`)}
              selected={list === which}
              onPress={() => setWhich(list)}
            />
          ))}
        </ChipGroup>
      </View>
      <QueueList
        queue={which === 'pending' ? 'documents' : 'undated'}
        load={({ cursor }) => api.listPendingDocuments({ which, cursor })}
      >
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
    </>
  );
}
