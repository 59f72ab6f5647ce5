import { cleanTypedText, type LatLon, type Place, type PlaceMatch } from '@humraah/contract';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useState, type ReactElement } from 'react';

import { Button, MenuGroup, Text } from '@/components';
import type { StopKind } from '@/components/stop-dot';
import { t } from '@/i18n';
import { forgetRecentPlaces, rememberPlace } from '@/store/recent-places-store';
import { LocationNotice } from './location-notice';
import { PinPicker } from './pin-picker';
import { PlaceMatches } from './place-matches';
import { PlaceRow } from './place-row';
import { nameSavedPlace, SAVED_PLACE_ICONS } from './saved-place';
import type { CurrentLocation } from './use-current-location';
import { useKnownPlaces } from './use-known-places';

interface PlaceChoicesProps {
  typed: string;
  here: CurrentLocation;
  kind: StopKind;
  /** The search prefers places near this point, which defaults to the current position. */
  near?: LatLon;
  /** The map's pin starts at this point, which defaults to `near`. */
  pinAt?: LatLon;
  hideHere?: boolean;
  hideSaved?: boolean;
  onChoose: (place: Place) => void;
}

/** Lists the places that match the typed text or, with no text, the saved and recent places. */
export function PlaceChoices({
  typed,
  here,
  kind,
  near = here.place,
  pinAt = near,
  hideHere,
  hideSaved,
  onChoose,
}: PlaceChoicesProps): ReactElement {
  const { saved, recent } = useKnownPlaces();
  const [isPinning, setIsPinning] = useState(false);
  const [approximate, setApproximate] = useState<Place>();
  const text = cleanTypedText(typed);
  const offersHere = !text && !hideHere;

  function closePin(): void {
    setIsPinning(false);
    setApproximate(undefined);
  }

  function chooseAndRemember(place: Place): void {
    closePin();
    rememberPlace(place);
    onChoose(place);
  }

  function chooseMatch({ category, isApproximate, ...place }: PlaceMatch): void {
    if (isApproximate) setApproximate(place);
    else chooseAndRemember(place);
  }

  return (
    <>
      {text ? <PlaceMatches text={text} near={near} onChoose={chooseMatch} /> : null}
      {offersHere && <LocationNotice here={here} />}
      <MenuGroup>
        {offersHere && (here.status === 'found' || here.status === 'locating') && (
          <PlaceRow
            icon={LocateFixed}
            tone="info"
            label={t('places.here.use')}
            caption={here.place?.label ?? t('places.here.locating')}
            disabled={!here.place}
            onPress={() => here.place && onChoose(here.place)}
          />
        )}
        <PlaceRow
          icon={MapPinned}
          tone="dropOff"
          label={t('places.pin.open')}
          onPress={() => setIsPinning(true)}
        />
      </MenuGroup>

      {!text && !hideSaved && saved.length > 0 && (
        <MenuGroup title={t('places.saved')}>
          {saved.map((entry) => (
            <PlaceRow
              key={entry.id}
              icon={SAVED_PLACE_ICONS[entry.kind]}
              tone="brand"
              label={nameSavedPlace(entry)}
              caption={entry.place.label}
              onPress={() => onChoose(entry.place)}
            />
          ))}
        </MenuGroup>
      )}
      {!text && recent.length > 0 && (
        <>
          <MenuGroup title={t('places.recent')}>
            {recent.map((place) => (
              <PlaceRow
                key={`${place.label} ${place.lat} ${place.lon}`}
                icon={Clock}
                label={place.label}
                caption={place.area}
                onPress={() => chooseAndRemember(place)}
              />
            ))}
          </MenuGroup>
          <Button
            variant="quiet"
            size="small"
            label={t('places.clearRecent')}
            onPress={() => void forgetRecentPlaces()}
          />
        </>
      )}
      <Text variant="caption" align="center">
        {t('places.credit')}
      </Text>

      {(isPinning || approximate) && (
        <PinPicker
          kind={kind}
          hint={approximate && t('places.pin.exactSpot')}
          startAt={approximate ?? pinAt ?? recent[0] ?? saved[0]?.place ?? here.position}
          onChoose={chooseAndRemember}
          onClose={closePin}
        />
      )}
    </>
  );
}
