import { MAX_STOPS_BETWEEN, type Place, type RidePlan } from '@humraah/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow, Text } from '@/components';
import { PlacePicker } from '@/features/places/place-picker';
import { t } from '@/i18n';
import type { RideDraft } from '@/store/stored-shapes';
import { findBestStopIdx, insertStop } from '../stop-order';

interface MoreStopsProps {
  stops: Place[];
  suggestions: RidePlan['suggestedStops'];
  onChange: (stops: RideDraft['stops']) => void;
}

/** Suggests places along the route as stops, and offers a search for any other. */
export function MoreStops({ stops, suggestions, onChange }: MoreStopsProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  if (stops.length - 2 >= MAX_STOPS_BETWEEN) {
    return (
      <Text variant="caption">{t('hosting.route.noMoreStops', { count: MAX_STOPS_BETWEEN })}</Text>
    );
  }
  return (
    <>
      <ChipRow>
        <Chip icon={Search} label={t('hosting.route.addStop')} onPress={() => setIsPicking(true)} />
        {suggestions.map(({ place, insertAt }) => (
          <Chip
            key={`${place.lat},${place.lon}`}
            icon={Plus}
            label={place.label}
            accessibilityLabel={t('hosting.route.stopAt', { place: place.label })}
            onPress={() => onChange(insertStop(stops, insertAt, place))}
          />
        ))}
      </ChipRow>
      <PlacePicker
        visible={isPicking}
        kind="stop"
        title={t('hosting.route.addStop')}
        onChoose={(place) => onChange(insertStop(stops, findBestStopIdx(stops, place), place))}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
