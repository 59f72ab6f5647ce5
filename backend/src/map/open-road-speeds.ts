/** An average that allows for toll plazas and lorries. */
export const MOTORWAY_KMH = 76;
/** In km/h: motorway, trunk, primary, secondary, tertiary, unclassified, residential, service. */
const COUNTRY_KMH = [MOTORWAY_KMH, 59, 50, 42, 36, 30, 26, 18];
/** Closer together, because in town a bigger road is seldom worth a detour. */
const TOWN_KMH = [MOTORWAY_KMH, 46, 44, 41, 36, 30, 26, 18];
const YARD_KMH = 12;

function toSpeedTable(kmhByClass: number[]): object {
  const link = kmhByClass.slice(0, 5).map((kmh) => Math.min(kmh, 42));
  return {
    way: kmhByClass,
    link_exiting: link,
    link_turning: link,
    roundabout: kmhByClass.map((kmh) => Math.min(kmh, 30)),
    driveway: YARD_KMH,
    alley: YARD_KMH,
    parking_aisle: YARD_KMH,
    'drive-through': YARD_KMH,
  };
}

/**
 * Speeds on empty Indian roads, as Valhalla's `default_speeds_config`. They are built into the
 * tiles and choose the route; traffic.ts adds the hour's delay afterwards.
 */
export const OPEN_ROAD_SPEEDS = [
  {
    rural: toSpeedTable(COUNTRY_KMH),
    suburban: toSpeedTable(COUNTRY_KMH),
    urban: toSpeedTable(TOWN_KMH),
  },
];
