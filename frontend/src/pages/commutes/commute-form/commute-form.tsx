import type { ReactElement } from 'react';

import { useCommutes } from '@/api/commutes';
import { useSavedPlaces } from '@/api/places';
import { Button, Screen } from '@/components';
import { UnsavedChanges } from '@/components/unsaved-changes';
import { OfflineReason } from '@/features/server-data/offline-reason';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import {
  draftFromCommute,
  draftFromSavedPlaces,
  draftFromTrip,
  type CommuteDraft,
} from './commute-draft';
import { FallbackSection, PriceSection } from './components/paying-sections';
import { PlacesSection } from './components/places-section';
import { TimesSection } from './components/times-section';
import { WomenOnlySection } from './components/women-only-section';
import { useCommuteForm } from './use-commute-form';

export function CommuteFormPage({ route }: ScreenProps<'CommuteForm'>): ReactElement {
  const { commuteId, trip } = route.params ?? {};
  const saved = useSavedPlaces();
  const edited = useCommutes({ refetchOnMount: false }).data?.find(({ id }) => id === commuteId);

  if (edited) return <Form draft={draftFromCommute(edited)} editedId={edited.id} />;
  if (trip) return <Form draft={draftFromTrip(trip)} />;
  if (!saved.data) return <WaitingScreen title={t('commutes.setUp')} query={saved} />;
  return <Form draft={draftFromSavedPlaces(saved.data)} />;
}

function Form({ draft, editedId }: { draft: CommuteDraft; editedId?: string }): ReactElement {
  const { control, payment, taxiFarePaise, hasUnsavedChanges, isSaving, canSubmit, submit } =
    useCommuteForm(draft, editedId);
  return (
    <Screen
      title={t(editedId ? 'commutes.form.edit' : 'commutes.setUp')}
      footer={
        <>
          <OfflineReason />
          <Button
            label={t(editedId ? 'commutes.form.save' : 'commutes.form.start')}
            loading={isSaving}
            disabled={!canSubmit}
            onPress={submit}
          />
        </>
      }
    >
      <PlacesSection control={control} />
      <TimesSection control={control} />
      <WomenOnlySection control={control} />
      <PriceSection
        control={control}
        taxiFarePaise={taxiFarePaise}
        payment={payment}
        isEdit={editedId !== undefined}
      />
      <FallbackSection control={control} taxiFarePaise={taxiFarePaise} />
      <UnsavedChanges exist={hasUnsavedChanges} />
    </Screen>
  );
}
