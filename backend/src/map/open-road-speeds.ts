/** This average speed allows for toll plazas and lorries. */
export const MOTORWAY_KMH = 76;
/**
 * The speeds are in the order motorway, trunk, primary, secondary, tertiary, unclassified,
 * residential and service.
 */
const COUNTRY_KMH = [MOTORWAY_KMH, 59, 50, 42, 36, 30, 26, 18];
/**
 * Town speeds differ less between road classes, because in town a bigger road is seldom worth a
 * detour.
 */
const TOWN_KMH = [MOTORWAY_KMH, 46, 44, 41, 36, 30, 26, 18];
const YARD_KMH = 12;
/** Where a car drives off the mapped roads, it is timed as on an empty lane, at 25 km/h. */
export const LANE_S_PER_KM = 3600 / 25;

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
 * The speeds on empty Indian roads, in the format of Valhalla's `default_speeds_config`. They are
 * built into the tiles and decide which route is chosen. traffic.ts adds the delay for the hour
 * afterwards.
 */
export const OPEN_ROAD_SPEEDS = [
  {
    rural: toSpeedTable(COUNTRY_KMH),
    suburban: toSpeedTable(COUNTRY_KMH),
    urban: toSpeedTable(TOWN_KMH),
  },
];
