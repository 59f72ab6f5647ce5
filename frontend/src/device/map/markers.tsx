import { memo, useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { CarFromAbove, NEARBY_CAR_SIZE } from '@/components/drawings/car-from-above';
import { DemandMarker } from '@/components/drawings/demand-marker';
import { SmallStopMarker } from '@/components/drawings/small-stop-marker';
import { PIN_HEIGHT, StopPin } from '@/components/drawings/stop-pin';
import type { CarFeed, CarPosition, Coordinates, MapDemand, MapStop } from '../device';
import { toLatLng } from './to-native';
import { useGlidingCar } from './use-gliding-car';
import { UserDot } from './user-dot';

const FIRST_DRAW_MS = 1000;
const MIDDLE = { x: 0.5, y: 0.5 };
/** Google Maps reads `anchor`, and Apple Maps reads `centerOffset`. */
const ON_ITS_TIP = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_HEIGHT / 2 } };

const StillCar = memo(CarFromAbove);

/** Google Maps keeps copying a marker's view into a bitmap until it is told that the view is done. */
function DrawnMarker({ children, ...marker }: MapMarkerProps): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker anchor={MIDDLE} tracksViewChanges={!isDrawn} {...marker}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

export function StopMarkers({ stops }: { stops: readonly MapStop[] }): ReactElement[] {
  return stops.map((stop, index) => {
    const number = stops.slice(0, index + 1).filter(({ kind }) => kind === stop.kind).length;
    const Drawing = stop.isSmall ? SmallStopMarker : StopPin;
    return (
      // A marker is keyed by what it shows, because a drawn marker's picture never changes.
      <DrawnMarker
        key={`${stop.kind} ${number} ${stop.isSmall}`}
        coordinate={toLatLng(stop)}
        zIndex={stop.isSmall ? 1 : 2}
        {...(stop.isSmall ? null : ON_ITS_TIP)}
      >
        <Drawing kind={stop.kind} number={number} />
      </DrawnMarker>
    );
  });
}

export function DemandMarkers({ demand }: { demand: readonly MapDemand[] }): ReactElement[] {
  return demand.map((area, index) => (
    <DrawnMarker key={index} coordinate={toLatLng(area)} zIndex={0}>
      <DemandMarker kind={area.kind} riders={area.riders} />
    </DrawnMarker>
  ));
}

export function UserMarker({ position }: { position: Coordinates }): ReactElement {
  return (
    <DrawnMarker coordinate={toLatLng(position)} zIndex={1}>
      <UserDot />
    </DrawnMarker>
  );
}

export function CarMarker({ feed }: { feed: CarFeed }): ReactElement | null {
  const pose = useGlidingCar(feed);
  return pose && <TurnedCar position={pose} zIndex={3} />;
}

export function NearbyCarMarkers({ cars }: { cars: readonly CarPosition[] }): ReactElement[] {
  // Keyed by index, markers come and go only at the end of the map's children, as Android needs.
  return cars.map((car, index) => (
    <TurnedCar key={index} position={car} size={NEARBY_CAR_SIZE} zIndex={0} />
  ));
}

interface TurnedCarProps {
  position: CarPosition;
  size?: number;
  zIndex: number;
}

function TurnedCar({ position, size, zIndex }: TurnedCarProps): ReactElement {
  const heading = position.heading ?? 0;
  // Google Maps turns the marker's bitmap. Apple Maps ignores `rotation`, so there the view turns.
  const viewTurn = Platform.OS === 'ios' ? heading : 0;
  return (
    <DrawnMarker flat coordinate={toLatLng(position)} rotation={heading} zIndex={zIndex}>
      <View style={{ transform: [{ rotate: `${viewTurn}deg` }] }}>
        <StillCar size={size} />
      </View>
    </DrawnMarker>
  );
}
