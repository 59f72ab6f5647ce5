import { openRoadMap } from '@humraah/backend/map/road-map';
import { secondsAt } from '@humraah/backend/map/timeline';
import { decodePolyline, istMoment, measureLine, type LatLon } from '@humraah/contract';
import { prepareRoads } from '@humraah/dev-server/prepare-map';
import { describe, expect, it } from 'vitest';
import {
  airport,
  arabianSea,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  mysuru,
  northOf,
} from '../../places';

const roadMap = await openRoadMap(await prepareRoads());

const chennai = { lat: 13.0827, lon: 80.2707 };
const delhi = { lat: 28.6315, lon: 77.2195 };
const delhiAirport = { lat: 28.555, lon: 77.087 };
const krishnagiri = { lat: 12.532, lon: 78.212 };
const vellore = { lat: 12.93, lon: 79.135 };
const niceRoadAtGottigere = { lat: 12.849, lon: 77.57, role: 'car' };
const niceRoadAtKengeri = { lat: 12.88, lon: 77.495, role: 'car' };
const northEndOfRoad = { label: 'The farm', lat: 13.175, lon: 77.564 };

const at = (hour: number) => ({ departAt: istMoment('2027-03-10', hour, 30) });
const [night, evening] = [at(3), at(18)];
const withTwoStops = [koramangala, indiranagar, hebbal, airport];
const position = ({ lat, lon }: LatLon) => ({ lat, lon });
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function eveningSlowdown(stops: LatLon[]) {
  const [busy, quiet] = [await roadMap.route(stops, evening), await roadMap.route(stops, night)];
  return busy.durationS / quiet.durationS;
}

describe('a route', () => {
  it('starts at the roadside point of the first stop', async () => {
    const { points } = await roadMap.route([northOf(northEndOfRoad, 300), hebbal], night);

    expect(points[0]).toEqual(position(northEndOfRoad));
  });

  it('ends a leg at the roadside point of its stop', async () => {
    const stops = [koramangala, northOf(northEndOfRoad, 300), hebbal];

    const { points, legs } = await roadMap.route(stops, night);

    expect(points[legs[0].endIdx]).toEqual(position(northEndOfRoad));
  });

  it('has legs that add up to the whole', async () => {
    const route = await roadMap.route(withTwoStops, evening);

    expect(route).toMatchObject({
      distanceM: sum(route.legs.map((leg) => leg.distanceM)),
      durationS: sum(route.legs.map((leg) => leg.durationS)),
    });
  });

  it('is exactly as long as its polyline', async () => {
    const { polyline, distanceM } = await roadMap.route(withTwoStops, night);

    expect(measureLine(decodePolyline(polyline)).at(-1)?.alongM).toBeCloseTo(distanceM, 0);
  });

  it('counts the stretch from the road to a stop that is too far to walk', async () => {
    const toRoad = await roadMap.route([hebbal, northEndOfRoad], night);

    const toFarm = await roadMap.route([hebbal, northOf(northEndOfRoad, 1500)], night);

    expect(toFarm.distanceM - toRoad.distanceM).toBeCloseTo(1500, -1);
  });

  it('joins two neighbours far from a road without going to it and back', async () => {
    const route = await roadMap.route(
      [northOf(northEndOfRoad, 1500), northOf(northEndOfRoad, 1600)],
      night,
    );

    expect(route.distanceM).toBeCloseTo(100, -1);
  });

  it('is empty from a place to itself', async () => {
    expect(await roadMap.route([hebbal, hebbal], night)).toMatchObject({
      distanceM: 0,
      durationS: 0,
    });
  });

  it('is refused between roads that do not connect', async () => {
    await expect(roadMap.route([mgRoad, delhi], night)).rejects.toMatchObject({ code: 'no_route' });
  });
});

describe('the service area', () => {
  it('reaches to 2 km from a road', async () => {
    expect(await roadMap.isServed(northOf(northEndOfRoad, 1980))).toBe(true);
  });

  it('ends 2 km from a road', async () => {
    expect(await roadMap.isServed(northOf(northEndOfRoad, 2020))).toBe(false);
  });

  it.each([
    northOf(northEndOfRoad, 2020),
    arabianSea,
    { label: 'North Pole', lat: 90, lon: 77 },
    { label: 'Date line', lat: 13, lon: 180 },
    { label: 'Near the date line', lat: 88.99, lon: -179.9999 },
    { label: 'Lima', lat: -12.05, lon: -77.04 },
    { label: 'Once round the globe', lat: mgRoad.lat, lon: mgRoad.lon + 360 },
  ])('leaves out $label, and the refusal names it', async (stop) => {
    await expect(roadMap.route([koramangala, stop, airport], night)).rejects.toMatchObject({
      code: 'outside_service_area',
      values: { stop: stop.label },
    });
  });

  it('names a stop with no label by its position', async () => {
    await expect(roadMap.route([{ lat: 14, lon: 70 }, airport], night)).rejects.toMatchObject({
      code: 'outside_service_area',
      values: { stop: '14.0000, 70.0000' },
    });
  });
});

describe('travel time', () => {
  it('more than doubles across Bengaluru in the evening', async () => {
    expect(await eveningSlowdown([koramangala, mgRoad])).toBeGreaterThan(2);
  });

  it('follows the hour in other cities too', async () => {
    expect(await eveningSlowdown([delhi, delhiAirport])).toBeGreaterThan(2);
  });

  it('is the same at any hour on a highway', async () => {
    expect(await eveningSlowdown([krishnagiri, vellore])).toBe(1);
  });

  it('is the same at any hour on an expressway round a city', async () => {
    expect(await eveningSlowdown([niceRoadAtGottigere, niceRoadAtKengeri])).toBe(1);
  });

  it.each([0, 3, 6, 9, 12, 15, 18, 21])('is 5 to 8 hours to Chennai at %i:30', async (hour) => {
    const { durationS } = await roadMap.route([mgRoad, chennai], at(hour));

    expect(Math.abs(durationS / 3600 - 6.5)).toBeLessThan(1.5);
  });

  it('is spent in the city more than on the highway after it', async () => {
    const { timeline } = await roadMap.route([mgRoad, mysuru], evening);

    const highwayS = secondsAt(timeline, 70_000) - secondsAt(timeline, 60_000);
    expect(secondsAt(timeline, 10_000)).toBeGreaterThan(3 * highwayS);
  });

  it('ends its timeline where the route ends', async () => {
    const route = await roadMap.route([mgRoad, mysuru], evening);

    expect(route.timeline.at(-1)).toEqual([route.distanceM, route.durationS]);
  });
});

describe('driving steps', () => {
  it('are left out unless asked for', async () => {
    expect((await roadMap.route([mgRoad, airport], night)).steps).toEqual([]);
  });

  it('name the turn and the road', async () => {
    const { steps } = await roadMap.route([indiranagar, { lat: 12.956, lon: 77.678 }], {
      ...night,
      stepsIn: 'en',
    });

    expect(steps).toContainEqual(
      expect.objectContaining({ turn: 'left', instruction: 'Turn left onto Old Airport Road.' }),
    );
  });

  it('come in Hindi', async () => {
    const { steps } = await roadMap.route([mgRoad, airport], { ...night, stepsIn: 'hi' });

    expect(steps.at(-1)?.instruction).toContain('गंतव्य');
  });

  it('arrive once for each leg', async () => {
    const { steps } = await roadMap.route(withTwoStops, { ...night, stepsIn: 'en' });

    expect(steps.filter((step) => step.turn === 'arrive').map((step) => step.legIdx)).toEqual([
      0, 1, 2,
    ]);
  });

  it('each start where the ones before have brought the car', async () => {
    const { steps, points } = await roadMap.route(withTwoStops, { ...night, stepsIn: 'en' });

    const alongM = measureLine(points).map((point) => Math.round(point.alongM));
    expect(steps.map((step) => alongM[step.startIdx])).toEqual(
      steps.map((_, idx) => sum(steps.slice(0, idx).map((step) => step.distanceM))),
    );
  });

  it('set off the way that the car faces', async () => {
    const onBallariRoad = { lat: 13.026, lon: 77.585 };

    const { steps } = await roadMap.route([onBallariRoad, airport], {
      ...night,
      stepsIn: 'en',
      heading: 190.5,
    });

    expect(steps[0]?.instruction).toBe('Drive south on Ballari Road.');
  });
});
