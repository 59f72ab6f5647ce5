import type { CarpoolRide, Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button } from '@/components';
import { LeaveQuestion } from '@/components/leave-question';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import type { RideDraft } from '../ride-draft';
import { useRideForm } from '../use-ride-form';
import { FormScreen } from './form-screen';
import { NoteSection } from './note-section';
import { RouteSection } from './route-section';
import { SeatsSection } from './seats-section';
import { TermsSection } from './terms-section';
import { WhenSection } from './when-section';

interface RideFormProps {
  /** The form starts with these values. */
  draft: RideDraft;
  vehicles: Vehicle[];
  edited?: CarpoolRide;
}

export function RideForm({ draft, vehicles, edited }: RideFormProps): ReactElement {
  const { rideCount, hasUnsavedChanges, isSaving, canSubmit, submit, ...section } = useRideForm(
    draft,
    edited,
  );
  const { control } = section;
  const words = edited ? 'edit' : 'offer';

  return (
    <FormScreen
      title={t(`hosting.${words}.title`)}
      footer={
        <>
          <OfflineReason words="hosting.offline" />
          <Button
            label={
              edited ? t('hosting.edit.save') : t('hosting.offer.publish', { count: rideCount })
            }
            loading={isSaving}
            disabled={!canSubmit}
            onPress={submit}
          />
        </>
      }
    >
      <RouteSection {...section} />
      <WhenSection {...section} canRepeat={!edited} />
      <SeatsSection
        {...section}
        vehicles={vehicles}
        seatsTaken={edited ? edited.seatsTotal - edited.seatsLeft : 0}
      />
      <TermsSection control={control} />
      <NoteSection control={control} />
      <LeaveQuestion
        isNeeded={hasUnsavedChanges}
        title={t(`hosting.${words}.leave`)}
        confirmLabel={t(`hosting.${words}.discard`)}
        cancelLabel={t('hosting.offer.keepEditing')}
      />
    </FormScreen>
  );
}
