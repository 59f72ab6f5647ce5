import { formatPhone, formatRupees, type User } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { photoSource } from '@/api/photo-source';
import { useStats } from '@/api/profile';
import { Avatar, Column, IconButton, Row, Tag, Text } from '@/components';
import { t } from '@/i18n';
import { useStyles } from '../profile.style';

const NOT_LOADED = '–';

export function Identity({ me }: { me: User }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const stats = useStats().data;

  return (
    <>
      <Row gap="md" style={styles.identity}>
        <Avatar name={me.name} source={photoSource(me.photoUrl)} size={72} square />
        <Column grow align="flex-start">
          <Text role="heading" variant="headline" color="onHero" numberOfLines={2}>
            {me.name}
          </Text>
          <Text color="onHero">{formatPhone(me.phone)}</Text>
          {me.idVerified && (
            <Tag
              tone="brand"
              icon={BadgeCheck}
              label={t('profile.idVerified')}
              style={styles.verified}
            />
          )}
        </Column>
        <IconButton
          variant="onHero"
          icon={Pencil}
          label={t('profile.edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      <Row align="stretch" style={styles.stats}>
        <Stat
          label={t('profile.stats.rating')}
          value={me.ratingCount > 0 ? me.ratingAvg.toFixed(1) : t('common.notRated')}
        />
        <View style={styles.statLine} />
        <Stat
          label={t('profile.stats.trips', { count: stats?.tripsTaken ?? 0 })}
          value={stats ? String(stats.tripsTaken) : NOT_LOADED}
        />
        <View style={styles.statLine} />
        <Stat
          label={t('profile.stats.saved')}
          value={stats ? formatRupees(stats.savedBySharingPaise) : NOT_LOADED}
        />
      </Row>
    </>
  );
}

function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible grow align="center" style={useStyles().stat}>
      <Text variant="headline" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="onHero" align="center">
        {label}
      </Text>
    </Column>
  );
}
