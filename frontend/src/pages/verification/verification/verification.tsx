import { MAX_VEHICLES } from '@humraah/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { refreshQueries } from '@/api/query-client';
import { usePapers } from '@/api/verification';
import { AddButton, MenuGroup, Notice, Screen } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { findNextSlot } from '@/features/verification/checklist';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { DocumentRow } from './components/document-row';
import { NextDocumentButton, StartEarningButtons } from './components/next-step';
import { Summary } from './components/summary';
import { VehicleRow } from './components/vehicle-row';

export function VerificationPage({ navigation }: ScreenProps<'Verification'>): ReactElement {
  const query = usePapers();
  const status = useMe().data?.verificationStatus ?? 'none';
  const nextSlot = query.data && findNextSlot(query.data);
  const nextButton = nextSlot && query.data && (
    <NextDocumentButton papers={query.data} slot={nextSlot} />
  );

  return (
    <Screen
      title={t('verification.title')}
      onRefresh={refreshQueries}
      footer={status === 'approved' ? <StartEarningButtons /> : nextButton}
    >
      <QueryView query={query}>
        {(papers) => (
          <>
            {/* While something is still to be sent, it is the user's turn and not the verifier's. */}
            <Summary papers={papers} status={status === 'pending' && nextSlot ? 'none' : status} />
            <MenuGroup title={t('verification.aboutYou')}>
              <DocumentRow papers={papers} slot={{ docType: 'id' }} />
              <DocumentRow papers={papers} slot={{ docType: 'licence' }} />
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
            {papers.vehicles.length > 0 && papers.vehicles.length < MAX_VEHICLES && (
              <AddButton
                label={t('verification.vehicle.addAnother')}
                onPress={() => navigation.navigate('VehicleForm')}
              />
            )}
            <Notice tone="neutral" icon={Lock} message={t('verification.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
