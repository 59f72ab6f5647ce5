import { distanceM, type LatLon, type Place } from '@humraah/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';

import { MenuGroup, Notice } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { usePlaceMatches } from '@/api/places';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { PlaceRow } from './place-row';

const TYPING_PAUSE_MS = 120;

interface PlaceMatchesProps {
  text: string;
  near?: LatLon;
  onChoose: (place: Place) => void;
}

export function PlaceMatches({ text, near, onChoose }: PlaceMatchesProps): ReactElement {
  const matches = usePlaceMatches(useDebouncedText(text), near);
  // An offline query keeps the previous text's matches, which must not pass for this text's.
  const isLeftOver = matches.isPaused && matches.isPlaceholderData;
  return (
    <QueryView<Place[]> query={isLeftOver ? { ...matches, data: undefined } : matches}>
      {(places) =>
        places.length === 0 ? (
          <Notice
            tone="neutral"
            icon={SearchX}
            title={t('places.noMatch')}
            message={t('places.noMatchHint')}
          />
        ) : (
          <MenuGroup>
            {places.map((place) => (
              <PlaceRow
                key={`${place.label} ${place.lat} ${place.lon}`}
                icon={MapPin}
                label={place.label}
                caption={place.area}
                distance={near && formatDistance(distanceM(near, place))}
                onPress={() => onChoose(place)}
              />
            ))}
          </MenuGroup>
        )
      }
    </QueryView>
  );
}

function useDebouncedText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
