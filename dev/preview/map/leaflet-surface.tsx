import type { MapSurfaceProps } from '@humraah/frontend/src/device/device';
import { useTheme } from '@humraah/frontend/src/theme';
import * as L from 'leaflet';
import { useCallback, useState, type ReactElement } from 'react';

import { Camera } from './camera';
import { dayColours, nightColours } from './colours';
import { DashedLayer, LandLayer, NameLayer, RouteLayer, StreetLayer } from './layers';
import { useStarterMap } from './map-data';
import { Markers } from './markers';

const ALL_OF_INDIA: L.MapOptions = { center: [21, 79], zoom: 4.5 };

export function LeafletSurface(props: MapSurfaceProps): ReactElement {
  const colours = useTheme().isDark ? nightColours : dayColours;
  const [map, setMap] = useState<L.Map>();
  const starterMap = useStarterMap();
  const isRealMap = starterMap?.isInService === false;
  const background = isRealMap ? colours.builtUp : colours.ground;

  const mountMap = useCallback((container: HTMLDivElement) => {
    const mounted = L.map(container, {
      ...ALL_OF_INDIA,
      minZoom: 3,
      maxZoom: 17,
      zoomSnap: 0,
      zoomAnimation: false,
      fadeAnimation: false,
      inertia: false,
      keyboard: false,
      zoomControl: false,
      attributionControl: false,
    });
    setMap(mounted);
    return () => {
      mounted.remove();
    };
  }, []);

  return (
    <>
      <div ref={mountMap} style={{ position: 'absolute', inset: 0, background }} />
      {map && (
        <>
          <Camera {...props} map={map} />
          {starterMap?.isInService && (
            <LandLayer map={map} colours={colours} places={starterMap.places} />
          )}
          <StreetLayer map={map} />
          <NameLayer map={map} colours={colours} />
          {props.route && <RouteLayer map={map} route={props.route} />}
          {props.dashedLine && <DashedLayer map={map} points={props.dashedLine} />}
          <Markers {...props} map={map} />
        </>
      )}
    </>
  );
}
