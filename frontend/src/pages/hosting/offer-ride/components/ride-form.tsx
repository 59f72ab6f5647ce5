import type { CarpoolRide, Vehicle } from '@humraah/contract';
import type { ReactElement } from 'react';

import { Button, Notice, Screen } from '@/components';
import { LeaveQuestion } from '@/components/leave-question';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { t } from '@/i18n';
import type { RideDraft } from '@/store/stored-shapes';
import { useRideForm } from '../use-ride-form';
import { NoteSection } from './note-section';
import { RouteSection } from './route-section';
import { ScopeSheet } from './scope-sheet';
import { SeatsSection } from './seats-section';
import { TermsSection } from './terms-section';
import { WhenSection } from './when-section';

interface RideFormProps {
  /** The form starts with these values. */
  draft: RideDraft;
  vehicles: Vehicle[];
  edited?: CarpoolRide;
  /** This is given when the draft was kept from before. */
  onStartOver?: () => void;
}

export function RideForm({ draft, vehicles, edited, onStartOver }: RideFormProps): ReactElement {
  const {
    rideCount,
    hasUnsavedChanges,
    isSaving,
    canSubmit,
    scopeQuestion,
    submit,
    forgetDraft,
    ...section
  } = useRideForm(draft, { edited, isResumed: onStartOver !== undefined });
  const { control } = section;
  const words = edited ? 'edit' : 'offer';

  return (
    <Screen
      title={t(`hosting.${words}.title`)}
      footer={
        <>
          <OfflineReason words="hosting.offline" />
          <Button
            label={
              edited
                ? t('hosting.edit.save')
                : t('hosting.offer.publish', { count: Math.max(1, rideCount) })
            }
            loading={isSaving}
            disabled={!canSubmit}
            onPress={submit}
          />
        </>
      }
    >
      {onStartOver && (
        <Notice
          message={t('hosting.offer.resumed')}
          action={{ label: t('hosting.offer.startOver'), onPress: onStartOver }}
        />
      )}
      <RouteSection {...section} />
      <WhenSection {...section} canRepeat={!edited} />
      <SeatsSection
        {...section}
        vehicles={vehicles}
        seatsTaken={edited ? edited.seatsTotal - edited.seatsLeft : 0}
      />
      <TermsSection control={control} />
      <NoteSection control={control} />
      {scopeQuestion && <ScopeSheet {...scopeQuestion} />}
      <LeaveQuestion
        isNeeded={hasUnsavedChanges}
        title={t(`hosting.${words}.leave`)}
        confirmLabel={t(`hosting.${words}.discard`)}
        cancelLabel={t('hosting.offer.keepEditing')}
        onLeave={forgetDraft}
      />
    </Screen>
  );
}
