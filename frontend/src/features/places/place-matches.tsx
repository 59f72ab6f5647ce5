import { distanceM, type LatLon, type PlaceMatch } from '@humraah/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';

import { usePlaceMatches } from '@/api/places';
import { MenuGroup, Notice } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { CATEGORY_ICONS } from './category-icons';
import { PlaceRow } from './place-row';

const TYPING_PAUSE_MS = 120;

interface PlaceMatchesProps {
  text: string;
  near?: LatLon;
  onChoose: (match: PlaceMatch) => void;
}

export function PlaceMatches({ text, near, onChoose }: PlaceMatchesProps): ReactElement {
  const matches = usePlaceMatches(useDebouncedText(text), near);
  // An offline query keeps the previous text's matches, which must not pass for this text's.
  const isLeftOver = matches.isPaused && matches.isPlaceholderData;
  return (
    <QueryView<PlaceMatch[]> query={isLeftOver ? { ...matches, data: undefined } : matches}>
      {(places) =>
        places.length === 0 ? (
          <Notice
            tone="neutral"
            icon={SearchX}
            title={t('places.noMatch')}
            message={t(text.includes('://') ? 'places.noPositionInLink' : 'places.noMatchHint')}
          />
        ) : (
          <MenuGroup>
            {places.map((place) => (
              <PlaceRow
                key={`${place.label} ${place.lat} ${place.lon}`}
                icon={CATEGORY_ICONS[place.category]}
                label={place.label}
                caption={place.area}
                warning={describeApproximate(place)}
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

function describeApproximate({ isApproximate, category }: PlaceMatch): string | undefined {
  if (!isApproximate) return undefined;
  return t(category === 'street' ? 'places.onlyStreet' : 'places.onlyArea');
}

function useDebouncedText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
