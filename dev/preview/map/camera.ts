import type { MapSurfaceProps } from '@humraah/frontend/src/device/device';
import { boundsAround } from '@humraah/frontend/src/device/map/bounds';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

const PIN_MARGIN = 44;
/** The starter map has few side streets, so it looks empty from any closer. */
const STREET_ZOOM = 14.5;

export function Camera(props: MapSurfaceProps & { map: L.Map }): null {
  const { map, fitTo = [], centre, centreSpanM, padding, onCentreChange } = props;
  const fitBounds = boundsAround(fitTo);
  const isDragged = useRef(false);

  const moveToTarget = useEffectEvent(() => {
    map.invalidateSize();
    const target = fitBounds ?? boundsAround(centre ? [centre] : [], centreSpanM);
    const clearHeight = map.getSize().y - padding.top - padding.bottom;
    if (!target || clearHeight <= 0) return;

    isDragged.current = false;
    const margin = Math.min(PIN_MARGIN, clearHeight / 3);
    map.fitBounds(L.latLngBounds([target.south, target.west], [target.north, target.east]), {
      paddingTopLeft: [padding.left + margin, padding.top + margin],
      paddingBottomRight: [padding.right + margin, padding.bottom + margin],
      maxZoom: STREET_ZOOM,
      animate: false,
    });
  });

  const reportCentre = useEffectEvent(() => {
    isDragged.current = true;
    const { x, y } = map.getSize();
    const { lat, lng } = map.containerPointToLatLng([
      (padding.left + x - padding.right) / 2,
      (padding.top + y - padding.bottom) / 2,
    ]);
    onCentreChange?.({ lat, lon: lng });
  });

  const reasonToMove = fitBounds ? JSON.stringify([fitBounds, padding]) : centre;
  useEffect(() => moveToTarget(), [map, reasonToMove]);
  useEffect(() => {
    if (!isDragged.current) moveToTarget();
  }, [padding.top, padding.bottom]);

  // A layout effect, so that the observer stops before the removed map's last resize reaches it.
  useLayoutEffect(() => {
    const resizes = new ResizeObserver(() => moveToTarget());
    const onDragEnd = (): void => reportCentre();
    resizes.observe(map.getContainer());
    map.on('dragend', onDragEnd);
    return () => {
      resizes.disconnect();
      map.off('dragend', onDragEnd);
    };
  }, [map]);

  return null;
}
