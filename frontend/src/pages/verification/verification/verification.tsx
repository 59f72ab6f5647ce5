import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { refreshProfile } from '@/api/profile';
import { AddButton, MenuGroup, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { DocumentRow } from './components/document-row';
import { NextDocumentButton, StartEarningButtons } from './components/next-step';
import { PortraitRow } from './components/portrait-row';
import { Summary } from './components/summary';
import { VehicleRow } from './components/vehicle-row';
import { useVerification } from './use-verification';

export function VerificationPage(props: ScreenProps<'Verification'>): ReactElement {
  const { query, nextSlot, status, canAddVehicle, addVehicle } = useVerification(props);
  const nextButton = nextSlot && query.data && (
    <NextDocumentButton papers={query.data} slot={nextSlot} />
  );

  return (
    <Screen
      title={t('verification.title')}
      onRefresh={refreshProfile}
      footer={status === 'approved' ? <StartEarningButtons /> : nextButton}
    >
      <QueryView query={query}>
        {(papers) => (
          <>
            <Summary papers={papers} status={status} />
            <MenuGroup title={t('verification.aboutYou')}>
              <DocumentRow papers={papers} slot={{ docType: 'id' }} />
              <DocumentRow papers={papers} slot={{ docType: 'licence' }} />
              <PortraitRow />
            </MenuGroup>

            {papers.vehicles.map((vehicle, idx) => (
              <MenuGroup
                key={vehicle.id}
                title={idx === 0 ? t('verification.vehicles') : undefined}
              >
                <VehicleRow vehicle={vehicle} />
                <DocumentRow
                  papers={papers}
                  slot={{ docType: 'vehicle_rc', vehicleId: vehicle.id }}
                />
              </MenuGroup>
            ))}
            {papers.vehicles.length === 0 && (
              <MenuGroup title={t('verification.vehicles')}>
                <DocumentRow papers={papers} slot={{ docType: 'vehicle_rc' }} />
              </MenuGroup>
            )}
            {canAddVehicle && (
              <AddButton label={t('verification.vehicle.addAnother')} onPress={addVehicle} />
            )}
            <Notice tone="neutral" icon={Lock} message={t('verification.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
