import { shortestTurnDeg } from '@humraah/contract';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CarFeed, CarPosition, Coordinates } from '../device';

const TURN_MS = 600;
const FRAME_MS = 50;
/** No car moves this far, about 66 m, in a second. A faster glide would begin out of view. */
const FASTEST_GLIDE_DEG_PER_S = 0.0006;

export interface CarPose extends Coordinates {
  heading: number;
}

function toPose(position: CarPosition | null, before: CarPose | null): CarPose | null {
  return (
    position && {
      lat: position.lat,
      lon: position.lon,
      heading: position.heading ?? before?.heading ?? 0,
    }
  );
}

function isWorthGliding(from: CarPose, to: CarPose, glideMs: number): boolean {
  const distanceDeg = Math.hypot(to.lat - from.lat, to.lon - from.lon);
  return distanceDeg > 0 && distanceDeg <= (FASTEST_GLIDE_DEG_PER_S * glideMs) / 1000;
}

function poseAfter(elapsedMs: number, from: CarPose, to: CarPose, glideMs: number): CarPose {
  if (elapsedMs >= glideMs) return to;
  const moved = elapsedMs / glideMs;
  const turned = Math.min(1, elapsedMs / TURN_MS);
  return {
    lat: from.lat + (to.lat - from.lat) * moved,
    lon: from.lon + (to.lon - from.lon) * moved,
    heading: (from.heading + shortestTurnDeg(from.heading, to.heading) * turned + 360) % 360,
  };
}

/**
 * Returns where to draw the car now. That changes every frame, so call this only in the marker.
 * The map library's own animation is not used, because on iOS it drops a move made during another.
 */
export function useGlidingCar(feed: CarFeed): CarPose | null {
  const prefersStill = useReducedMotion();
  const [pose, setPose] = useState(() => toPose(feed.current(), null));

  useEffect(() => {
    let shown: CarPose | null = null;
    let frames: ReturnType<typeof setInterval> | undefined;

    function show(next: CarPose | null): void {
      shown = next;
      setPose(next);
    }

    function moveToLatest(): void {
      clearInterval(frames);
      const from = shown;
      const to = toPose(feed.current(), from);
      // A glide lasts as long as the gap between pings, so that a moving car never seems to stop.
      const glideMs = feed.intervalMs();
      if (!from || !to || prefersStill || !isWorthGliding(from, to, glideMs)) return show(to);

      const startedAtMs = performance.now();
      frames = setInterval(() => {
        const elapsedMs = performance.now() - startedAtMs;
        show(poseAfter(elapsedMs, from, to, glideMs));
        if (elapsedMs >= glideMs) clearInterval(frames);
      }, FRAME_MS);
    }

    moveToLatest();
    const unsubscribe = feed.subscribe(moveToLatest);
    return () => {
      unsubscribe();
      clearInterval(frames);
    };
  }, [feed, prefersStill]);

  return pose;
}
