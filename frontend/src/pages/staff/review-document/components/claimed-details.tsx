import type { DocumentCase } from '@humraah/contract';
import type { ReactElement } from 'react';

import { photoSource } from '@/api/photo-source';
import {
  Avatar,
  Card,
  Column,
  DetailRow,
  NumberPlate,
  Row,
  SectionTitle,
  Text,
} from '@/components';
import { describeVehicle } from '@/features/trips/names';
import { t } from '@/i18n';

export function ClaimedDetails({ document }: { document: DocumentCase }): ReactElement {
  const { user, vehicle } = document;
  return (
    <Column gap="sm">
      <SectionTitle title={t('staff.document.claimed')} />
      {vehicle ? (
        <Card>
          <Row gap="md" wrap>
            <NumberPlate plate={vehicle.plate} />
            <Text variant="row">{describeVehicle(vehicle)}</Text>
          </Row>
          <DetailRow
            label={t('verification.vehicle.class')}
            value={t(`common.vehicleClass.${vehicle.class}`)}
          />
          <DetailRow label={t('verification.vehicle.seats')} value={String(vehicle.seats)} />
          <DetailRow label={t('staff.document.owner')} value={user.name} />
        </Card>
      ) : (
        <Card>
          <Row gap="lg">
            <Avatar name={user.name} source={photoSource(user.photoUrl)} size={88} square />
            <Column grow>
              <Text variant="caption">{t('staff.document.name')}</Text>
              <Text variant="headline">{user.name}</Text>
              <Text variant="caption" color={user.photoUrl ? 'textSecondary' : 'warning'}>
                {t(user.photoUrl ? 'companions.portrait.compare' : 'companions.portrait.none')}
              </Text>
            </Column>
          </Row>
        </Card>
      )}
    </Column>
  );
}
