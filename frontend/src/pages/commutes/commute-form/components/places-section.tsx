import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card, FieldMessage } from '@/components';
import { JourneyFields } from '@/features/carpool/journey-fields';
import { t } from '@/i18n';
import type { CommuteControl } from '../use-commute-form';

export function PlacesSection({ control }: { control: CommuteControl }): ReactElement {
  const origin = useController({ control, name: 'origin', rules: { deps: 'destination' } });
  const destination = useController({ control, name: 'destination' });
  const { submitCount } = origin.formState;
  const error = (origin.fieldState.error ?? destination.fieldState.error)?.message;

  return (
    <Card>
      <JourneyFields
        origin={origin.field.value ?? undefined}
        destination={destination.field.value ?? undefined}
        onChange={(changes) => {
          if ('origin' in changes) origin.field.onChange(changes.origin ?? null);
          if ('destination' in changes) destination.field.onChange(changes.destination ?? null);
        }}
      />
      {submitCount > 0 && (
        <FieldMessage
          key={submitCount}
          error={error === 'required' ? t('commutes.form.needsPlaces') : error}
        />
      )}
    </Card>
  );
}
