import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { EdgePadding, MapSurfaceProps } from '../device';
import { boundsAround, INDIA } from './bounds';
import { toCorners, toRegion } from './to-native';

/** This leaves room for a route's pins. It is equal on all sides, so the centre stays centred. */
const PIN_MARGIN = { top: 36, right: 36, bottom: 36, left: 36 };
/** Android throws when padding leaves no map to fit into. */
const SMALLEST_CLEAR_HEIGHT = PIN_MARGIN.top + PIN_MARGIN.bottom + 24;
/** After the user moves the map, the camera waits this long before it follows the car again. */
const LOOK_AROUND_MS = 8000;

interface Camera {
  /** Android ignores a camera move before the map is ready, and throws before it has a size. */
  isReady: boolean;
  initialRegion: Region;
  /** This is undefined until the map is ready, because earlier padding crashes Android. */
  mapPadding: EdgePadding | undefined;
  onMapReady(): void;
  onLayout(event: LayoutChangeEvent): void;
  onTouch(): void;
  onRest(): void;
}

function leaveRoom(padding: EdgePadding, height: number): EdgePadding {
  const spare = Math.max(0, height - SMALLEST_CLEAR_HEIGHT);
  const top = Math.min(padding.top, spare);
  return { ...padding, top, bottom: Math.min(padding.bottom, spare - top) };
}

export function useCamera(
  map: RefObject<MapView | null>,
  {
    fitTo,
    centre,
    centreSpanM,
    padding: wantedPadding,
    interactive,
    onCentreChange,
  }: MapSurfaceProps,
): Camera {
  const prefersStill = useReducedMotion();
  const [isLoaded, setIsLoaded] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const hasMoved = useRef(false);
  // Apple Maps does not say whether the user or the app moved it, so the touch is noted here.
  const isUsersMove = useRef(false);
  const touchedAtMs = useRef(-Infinity);

  const isReady = isLoaded && width > 0 && height >= SMALLEST_CLEAR_HEIGHT;
  const padding = leaveRoom(wantedPadding, height);
  const fitBounds = useMemo(() => boundsAround(fitTo ?? []), [fitTo]);
  const target = fitBounds ?? boundsAround(centre ? [centre] : [], centreSpanM);
  const [initialRegion] = useState(() => toRegion(target ?? INDIA));

  const nextFrame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(nextFrame.current), []);

  const moveToTarget = useEffectEvent(() => {
    if (!target) return;
    const animated = hasMoved.current && interactive && !prefersStill;
    hasMoved.current = true;
    isUsersMove.current = false;
    // Android runs a frame's commands before its props, so a move sent now would use the old padding.
    cancelAnimationFrame(nextFrame.current);
    nextFrame.current = requestAnimationFrame(() => {
      map.current?.fitToCoordinates(toCorners(target), { edgePadding: PIN_MARGIN, animated });
    });
  });

  const fit = fitBounds && JSON.stringify([fitBounds, padding, width, height]);
  useEffect(() => {
    if (!isReady || !fit) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function moveOnceLeftAlone(): void {
      const waitMs = touchedAtMs.current + LOOK_AROUND_MS - performance.now();
      if (waitMs > 0) timer = setTimeout(moveOnceLeftAlone, waitMs);
      else moveToTarget();
    }
    moveOnceLeftAlone();
    return () => clearTimeout(timer);
  }, [isReady, fit]);

  const shownCentre = fit ? null : centre;
  useEffect(() => {
    if (isReady && shownCentre) moveToTarget();
  }, [isReady, shownCentre]);

  // A centre stays in the middle as a panel grows, unless that would undo the user's drag.
  const keepCentred = useEffectEvent(() => {
    if (isReady && shownCentre && !isUsersMove.current) moveToTarget();
  });
  useEffect(() => keepCentred(), [padding.top, padding.bottom]);

  async function reportCentre(): Promise<void> {
    const middle = {
      x: (padding.left + width - padding.right) / 2,
      y: (padding.top + height - padding.bottom) / 2,
    };
    // The lookup fails only when the map has gone, and then nobody needs the answer.
    const point = await map.current?.coordinateForPoint(middle).catch(() => null);
    if (point) onCentreChange?.({ lat: point.latitude, lon: point.longitude });
  }

  return {
    isReady,
    initialRegion,
    mapPadding: isReady ? padding : undefined,
    onMapReady: () => setIsLoaded(true),
    onLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
    onTouch() {
      isUsersMove.current = true;
      touchedAtMs.current = performance.now();
    },
    onRest() {
      if (isUsersMove.current && onCentreChange) void reportCentre();
    },
  };
}
