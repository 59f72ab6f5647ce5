import type { HostProfile } from '@humraah/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { useHostProfile } from '@/api/carpool';
import {
  Card,
  Column,
  Divider,
  RatingLabel,
  Row,
  Screen,
  SectionTitle,
  Stars,
  Tag,
  Text,
} from '@/components';
import { UserAvatar } from '@/features/photos/user-avatar';
import { QueryView } from '@/features/server-data/query-view';
import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatMonthAndYear } from '@/i18n/format';
import type { ScreenProps } from '@/router/routes';

export function HostProfilePage({ route }: ScreenProps<'HostProfile'>): ReactElement {
  const query = useHostProfile(route.params.rideId);
  return (
    <Screen title={t('companions.host.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(profile) => (
          <>
            <Identity profile={profile} />
            <Comments comments={profile.comments} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Identity({ profile }: { profile: HostProfile }): ReactElement {
  const { host, ridesGiven, memberSince } = profile;
  return (
    <Card variant="large">
      <Column gap="sm" align="center">
        <UserAvatar user={host} size={112} />
        <Text role="heading" variant="headline" align="center">
          {nameOf(host)}
        </Text>
        <Row wrap justify="center">
          <RatingLabel rating={host.ratingAvg} count={host.ratingCount} />
          {host.idVerified && (
            <Tag tone="brand" icon={BadgeCheck} label={t('companions.host.idVerified')} />
          )}
        </Row>
      </Column>
      <Divider />
      <Row align="flex-start">
        <Figure label={t('companions.host.ridesGiven')} value={String(ridesGiven)} />
        <Figure label={t('companions.host.memberSince')} value={formatMonthAndYear(memberSince)} />
      </Row>
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible grow align="center">
      <Text variant="title" align="center">
        {value}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Column>
  );
}

function Comments({ comments }: Pick<HostProfile, 'comments'>): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle title={t('companions.host.comments')} />
      {comments.length === 0 && (
        <Text color="textSecondary">{t('companions.host.noComments')}</Text>
      )}
      {comments.map(({ stars, comment, month }, idx) => (
        <Card key={idx}>
          <Row wrap justify="space-between">
            <Stars value={stars} />
            <Text variant="caption">{formatMonthAndYear(month)}</Text>
          </Row>
          <Text>{comment}</Text>
        </Card>
      ))}
    </Column>
  );
}
