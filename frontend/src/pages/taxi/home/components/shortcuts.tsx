import { distanceM, type Place, type SavedPlaceFare } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Row } from '@/components';
import { PlaceRow } from '@/features/places/place-row';
import { nameSavedPlace, SAVED_PLACE_ICONS } from '@/features/places/saved-place';
import { useKnownPlaces } from '@/features/places/use-known-places';
import { t } from '@/i18n';
import { useStyles } from '../home.style';
import { SavedPlaceTile } from './saved-place-tile';

const RECENT_PLACES_SHOWN = 2;
/** A place this close to the pickup is left out, because the rider is already there. */
const ALREADY_THERE_M = 150;

interface ShortcutsProps {
  pickup?: Place;
  fares: SavedPlaceFare[];
  onChoose: (dropOff: Place) => void;
  /** This is shown under Home and Work, above the places that matter less. */
  children: ReactNode;
}

/** Lists saved and recent places. A tap on one opens its quote. */
export function Shortcuts({ pickup, fares, onChoose, children }: ShortcutsProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { saved, recent } = useKnownPlaces();
  const isElsewhere = (place: Place): boolean =>
    !pickup || distanceM(pickup, place) > ALREADY_THERE_M;
  const savedElsewhere = saved.filter(({ place }) => isElsewhere(place));
  const homeAndWork = savedElsewhere.filter(({ kind }) => kind !== 'other');
  const others = savedElsewhere.filter(({ kind }) => kind === 'other');
  const recentElsewhere = recent.filter(isElsewhere).slice(0, RECENT_PLACES_SHOWN);
  const lacksHomeOrWork = saved.filter(({ kind }) => kind !== 'other').length < 2;
  return (
    <>
      {homeAndWork.length > 0 && (
        <Row align="stretch">
          {homeAndWork.map((entry) => (
            <SavedPlaceTile
              key={entry.id}
              saved={entry}
              fare={fares.find(({ savedPlaceId }) => savedPlaceId === entry.id)}
              onPress={() => onChoose(entry.place)}
            />
          ))}
        </Row>
      )}
      {children}
      {(others.length > 0 || lacksHomeOrWork) && (
        <ChipRow>
          {others.map((entry) => (
            <Chip
              key={entry.id}
              icon={SAVED_PLACE_ICONS[entry.kind]}
              label={nameSavedPlace(entry)}
              accessibilityLabel={t('taxi.home.taxiTo', { place: nameSavedPlace(entry) })}
              onPress={() => onChoose(entry.place)}
            />
          ))}
          <Chip
            icon={Plus}
            label={t(saved.length === 0 ? 'taxi.home.savePlaces' : 'taxi.home.addPlace')}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
        </ChipRow>
      )}
      {recentElsewhere.length > 0 && (
        <View style={styles.recent}>
          {recentElsewhere.map((place) => (
            <PlaceRow
              key={`${place.label} ${place.lat} ${place.lon}`}
              icon={Clock}
              label={place.label}
              caption={place.area}
              onPress={() => onChoose(place)}
            />
          ))}
        </View>
      )}
    </>
  );
}
