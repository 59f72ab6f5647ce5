import type { MapSurfaceProps } from '@humraah/frontend/src/device/device';
import { useTheme } from '@humraah/frontend/src/theme';
import * as L from 'leaflet';
import { useCallback, useState, type ReactElement } from 'react';

import { Camera } from './camera';
import { dayColours, nightColours } from './colours';
import { RouteLayer, SketchLayer, WalkLayer } from './layers';
import { Markers } from './markers';

const ALL_OF_INDIA: L.MapOptions = { center: [21, 79], zoom: 4.5 };

export function LeafletSurface(props: MapSurfaceProps): ReactElement {
  const colours = useTheme().isDark ? nightColours : dayColours;
  const [map, setMap] = useState<L.Map>();

  const mountMap = useCallback((container: HTMLDivElement) => {
    const mounted = L.map(container, {
      ...ALL_OF_INDIA,
      minZoom: 3,
      maxZoom: 17,
      zoomSnap: 0,
      zoomAnimation: false,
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
      <div ref={mountMap} style={{ position: 'absolute', inset: 0, background: colours.ground }} />
      {map && (
        <>
          <Camera {...props} map={map} />
          <SketchLayer map={map} colours={colours} />
          {props.route && <RouteLayer map={map} route={props.route} />}
          {props.walk && <WalkLayer map={map} walk={props.walk} />}
          <Markers {...props} map={map} />
        </>
      )}
    </>
  );
}
