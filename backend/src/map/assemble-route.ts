import { distanceM, encodePolyline, type DrivingStep, type LatLon } from '@humraah/contract';
import polyline from '@mapbox/polyline';
import { MOTORWAY_KMH } from './open-road-speeds';
import type { Route, RouteLeg, RouteOptions } from './route';
import { compactTimeline, type Timeline } from './timeline';
import { cityDelaySPerKm, paceSPerKm } from './traffic';
import { toTurn } from './turns';
import type { Maneuver, ValhallaLeg } from './valhalla';

interface Road {
  openSPerKm: number;
  /** City traffic does not slow an expressway, which passes over the city or around it. */
  isExpressway: boolean;
}

/**
 * The stretch between a stop and the nearest mapped road is timed as a lane, at 25 km/h when empty.
 */
const LANE: Road = { openSPerKm: 3600 / 25, isExpressway: false };
/**
 * Two stops that meet the road within this distance of each other are joined directly, without
 * driving to the road and back.
 */
const SAME_SPOT_KM = 0.02;

/** Collects a route's points in driving order, with the distance and time to each one. */
class RouteBuilder {
  readonly points: LatLon[] = [];
  readonly marks: Timeline = [];
  alongM = 0;
  elapsedS = 0;

  constructor(private readonly delaySPerKm: number) {}

  get lastIdx(): number {
    return this.points.length - 1;
  }

  goTo({ lat, lon }: LatLon, { openSPerKm, isExpressway }: Road): void {
    // The point is rounded as the polyline will be, so that a decoded polyline has the same length.
    const point = { lat: Math.round(lat * 1e5) / 1e5, lon: Math.round(lon * 1e5) / 1e5 };
    const last = this.points.at(-1);
    if (last?.lat === point.lat && last.lon === point.lon) return;

    const stretchM = last ? distanceM(last, point) : 0;
    const sPerKm = isExpressway ? openSPerKm : paceSPerKm(point, openSPerKm, this.delaySPerKm);
    this.alongM += stretchM;
    this.elapsedS += (stretchM / 1000) * sPerKm;
    this.points.push(point);
    this.marks.push([this.alongM, this.elapsedS]);
  }
}

/**
 * Builds a route by extending Valhalla's legs to the exact stops, and times it for the hour of
 * departure.
 */
export function assembleRoute(
  stops: LatLon[],
  roadLegs: ValhallaLeg[],
  { departAt, stepsIn }: RouteOptions,
): Route {
  const builder = new RouteBuilder(cityDelaySPerKm(departAt));
  const legs: RouteLeg[] = [];
  const steps: DrivingStep[] = [];

  stops.forEach((stop, stopIdx) => {
    const legIdx = stopIdx - 1;
    const legToStop = roadLegs[legIdx];
    if (!legToStop) return builder.goTo(stop, LANE);

    const [startM, startS] = [Math.round(builder.alongM), Math.round(builder.elapsedS)];
    const shape = decodeShape(legToStop);
    const [from, to] = [shape[0], shape.at(-1)];
    steps.push(...addLeg(builder, { shape, maneuvers: legToStop.maneuvers }, stop, legIdx));
    legs.push({
      distanceM: Math.round(builder.alongM) - startM,
      durationS: Math.round(builder.elapsedS) - startS,
      endIdx: builder.lastIdx,
      road: from && to && { from, to },
    });
  });

  return {
    distanceM: Math.round(builder.alongM),
    durationS: Math.round(builder.elapsedS),
    polyline: encodePolyline(builder.points),
    points: builder.points,
    legs,
    steps: stepsIn ? steps : [],
    timeline: compactTimeline(builder.marks),
  };
}

function decodeShape({ summary, shape }: ValhallaLeg): LatLon[] {
  if (summary.length < SAME_SPOT_KM) return [];
  return polyline.decode(shape, 6).map(([lat, lon]) => ({ lat, lon }));
}

/**
 * Adds one leg to the route. Its first driving step includes the stretch from the stop to the road,
 * and its last step includes the stretch from the road to the next stop.
 */
function addLeg(
  builder: RouteBuilder,
  { shape, maneuvers }: { shape: LatLon[]; maneuvers: Maneuver[] },
  stop: LatLon,
  legIdx: number,
): DrivingStep[] {
  return maneuvers.map((maneuver) => {
    const [startIdx, startM] = [builder.lastIdx, Math.round(builder.alongM)];
    const turn = toTurn(maneuver.type);
    const road = toRoad(maneuver);

    shape
      .slice(maneuver.begin_shape_index, maneuver.end_shape_index + 1)
      .forEach((point, idx) => builder.goTo(point, idx === 0 ? LANE : road));
    if (turn === 'arrive') builder.goTo(stop, LANE);

    const stepM = Math.round(builder.alongM) - startM;
    return { instruction: maneuver.instruction, turn, distanceM: stepM, startIdx, legIdx };
  });
}

function toRoad({ time, length, highway }: Maneuver): Road {
  // One maneuver can run from a city street straight onto a motorway. It then takes longer than it
  // would at motorway speed, and is not counted as an expressway.
  const lostS = time - (length / MOTORWAY_KMH) * 3600;
  return {
    openSPerKm: time / Math.max(0.001, length),
    isExpressway: highway === true && lostS < 20,
  };
}
