import {
  distanceM,
  encodePolyline,
  meetingPoint,
  type DrivingStep,
  type LatLon,
} from '@humraah/contract';
import { LANE_S_PER_KM, MOTORWAY_KMH } from './open-road-speeds';
import type { Route, RouteLeg, RouteOptions, RouteStop } from './route';
import { compactTimeline, type Timeline } from './timeline';
import { cityDelaySPerKm, cityShare, paceSPerKm } from './traffic';
import { toTurn } from './turns';
import { decodeShape, type Maneuver, type ValhallaLeg } from './valhalla';

interface Road {
  openSPerKm: number;
  /** City traffic does not slow an expressway, which passes over the city or around it. */
  isExpressway: boolean;
}

const LANE: Road = { openSPerKm: LANE_S_PER_KM, isExpressway: false };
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
  cityKm = 0;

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
    if (!isExpressway) this.cityKm += (stretchM / 1000) * cityShare(point);
    this.points.push(point);
    this.marks.push([this.alongM, this.elapsedS]);
  }
}

/** Builds a route from Valhalla's legs, and times it for the hour of departure. */
export function assembleRoute(
  stops: RouteStop[],
  roadLegs: ValhallaLeg[],
  { departAt, stepsIn }: RouteOptions,
): Route {
  const builder = new RouteBuilder(cityDelaySPerKm(departAt));
  const legs: RouteLeg[] = [];
  const steps: DrivingStep[] = [];

  roadLegs.forEach(({ shape: encoded, summary, maneuvers }, legIdx) => {
    const shape = decodeShape(encoded);
    const [origin, stop, from, to] = [stops[legIdx], stops[legIdx + 1], shape[0], shape.at(-1)];
    if (!origin || !stop || !from || !to) throw new Error('A leg has two ends');
    const line =
      summary.length < SAME_SPOT_KM
        ? { start: origin, shape: [], end: stop }
        : { start: endOfLine(origin, from), shape, end: endOfLine(stop, to) };

    if (legIdx === 0) builder.goTo(line.start, LANE);
    const [startM, startS] = [Math.round(builder.alongM), Math.round(builder.elapsedS)];
    steps.push(...addLeg(builder, { shape: line.shape, maneuvers }, line.end, legIdx));
    legs.push({
      distanceM: Math.round(builder.alongM) - startM,
      durationS: Math.round(builder.elapsedS) - startS,
      endIdx: builder.lastIdx,
      road: { from, to },
      hasTolls: summary.has_toll,
    });
  });

  return {
    distanceM: Math.round(builder.alongM),
    durationS: Math.round(builder.elapsedS),
    cityKm: builder.cityKm,
    polyline: encodePolyline(builder.points),
    points: builder.points,
    legs,
    steps: stepsIn ? steps : [],
    timeline: compactTimeline(builder.marks),
  };
}

/** A car that is off the mapped road has to drive to it, while a rider walks. */
function endOfLine(stop: RouteStop, roadside: LatLon): LatLon {
  return stop.role === 'car' ? stop : meetingPoint(stop, roadside);
}

/**
 * Adds one leg to the route. Its first driving step includes any lane that leads to the road, and
 * its last step includes any lane from the road to the next stop.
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
