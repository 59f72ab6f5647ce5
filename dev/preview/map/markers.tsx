import { Pulse, StopPin } from '@humraah/frontend/src/components';
import {
  CarFromAbove,
  NEARBY_CAR_SIZE,
} from '@humraah/frontend/src/components/drawings/car-from-above';
import { DemandMarker } from '@humraah/frontend/src/components/drawings/demand-marker';
import { SmallStopMarker } from '@humraah/frontend/src/components/drawings/small-stop-marker';
import type { CarFeed, Coordinates, MapSurfaceProps } from '@humraah/frontend/src/device/device';
import { useGlidingCar } from '@humraah/frontend/src/device/map/use-gliding-car';
import { UserDot } from '@humraah/frontend/src/device/map/user-dot';
import * as L from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { toLatLng } from './map-data';

const CENTRED = 'translate(-50%, -50%)';
const STANDING = 'translate(-50%, -100%)';
const LAYERS = {
  pulse: 0,
  demand: 2500,
  nearbyCar: 5000,
  user: 10_000,
  smallStop: 15_000,
  stop: 20_000,
  car: 30_000,
};

interface MarkerProps {
  map: L.Map;
  at: Coordinates;
  kind: keyof typeof LAYERS;
  transform?: string;
  children: ReactNode;
}

function Marker({ map, at, kind, transform = CENTRED, children }: MarkerProps): ReactElement {
  const [html] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(toLatLng(at), {
      icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
      zIndexOffset: LAYERS[kind],
      interactive: false,
      keyboard: false,
    }),
  );
  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);
  useEffect(() => {
    marker.setLatLng([at.lat, at.lon]);
  }, [marker, at.lat, at.lon]);

  return createPortal(
    <div
      data-testid={`map-${kind}`}
      style={{ position: 'absolute', display: 'flex', width: 'max-content', transform }}
    >
      {children}
    </div>,
    html,
  );
}

function Car({ map, feed }: { map: L.Map; feed: CarFeed }): ReactElement | null {
  const pose = useGlidingCar(feed);
  return (
    pose && (
      <Marker map={map} kind="car" at={pose} transform={`${CENTRED} rotate(${pose.heading}deg)`}>
        <CarFromAbove />
      </Marker>
    )
  );
}

export function Markers(props: MapSurfaceProps & { map: L.Map }): ReactElement {
  const { map, stops = [], pulseAt, userPosition, car, nearbyCars = [] } = props;
  const numbered = stops.filter(({ kind }) => kind === 'stop');
  return (
    <>
      {pulseAt && (
        <Marker map={map} kind="pulse" at={pulseAt}>
          <Pulse />
        </Marker>
      )}
      {props.demand?.map((area, idx) => (
        <Marker key={idx} map={map} kind="demand" at={area}>
          <DemandMarker kind={area.kind} riders={area.riders} />
        </Marker>
      ))}
      {userPosition && (
        <Marker map={map} kind="user" at={userPosition}>
          <UserDot />
        </Marker>
      )}
      {nearbyCars.map((nearby, idx) => (
        <Marker
          key={idx}
          map={map}
          kind="nearbyCar"
          at={nearby}
          transform={`${CENTRED} rotate(${nearby.heading}deg)`}
        >
          <CarFromAbove size={NEARBY_CAR_SIZE} />
        </Marker>
      ))}
      {stops.map((stop, idx) =>
        stop.isSmall ? (
          <Marker key={`small ${idx}`} map={map} kind="smallStop" at={stop}>
            <SmallStopMarker kind={stop.kind} number={numbered.indexOf(stop) + 1} />
          </Marker>
        ) : (
          <Marker key={idx} map={map} kind="stop" at={stop} transform={STANDING}>
            <StopPin kind={stop.kind} number={numbered.indexOf(stop) + 1} />
          </Marker>
        ),
      )}
      {car && <Car map={map} feed={car} />}
    </>
  );
}
