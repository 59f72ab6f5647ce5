import type { CastKey } from './cast';
import { places } from './places';
import type { SampleRide } from './publish-ride';

/** A ride that a host offers every day. Hours are in Indian time, and 8.5 is half past eight. */
export interface Run extends SampleRide {
  host: CastKey;
  outHours: number[];
  backHours: number[];
  /** How far ahead the ride is published. The default is a week. */
  aheadHours?: number;
  /** This person has a seat on every ride of the run. */
  passenger?: CastKey;
}

export const WOMEN_ONLY_RUN: Run = {
  host: 'meghna',
  passenger: 'nisha',
  from: places.koramangala,
  via: [places.marathahalli],
  to: places.whitefield,
  rupees: 60,
  instantBook: true,
  womenOnly: true,
  outHours: [9],
  backHours: [20.5],
  aheadHours: 48,
};

// Two hosts take turns round the clock, so that a ride leaves soon whatever the hour.
const airportRun = {
  from: places.koramangala,
  via: [places.indiranagar, places.hebbal],
  to: places.airport,
  instantBook: true,
  backHours: [],
  aheadHours: 6,
};

export const TIMETABLE: Run[] = [
  {
    ...airportRun,
    host: 'sameer',
    rupees: 160,
    outHours: [0, 3, 6, 9, 12, 15, 18, 21],
    note: 'Plenty of room for suitcases.',
  },
  {
    ...airportRun,
    host: 'pooja',
    rupees: 150,
    outHours: [1.5, 4.5, 7.5, 10.5, 13.5, 16.5, 19.5, 22.5],
  },
  {
    host: 'arjun',
    from: places.koramangala,
    via: [places.indiranagar, places.marathahalli],
    to: places.whitefield,
    rupees: 70,
    instantBook: true,
    outHours: [8.5],
    backHours: [18.25],
    note: 'My daily office run. I can wait five minutes, no more.',
  },
  {
    host: 'divya',
    from: places.hsrLayout,
    via: [places.koramangala, places.mgRoad],
    to: places.manyata,
    rupees: 65,
    instantBook: false,
    verifiedOnly: true,
    outHours: [9],
    backHours: [19],
  },
  {
    host: 'naveen',
    from: places.indiranagar,
    via: [places.koramangala],
    to: places.electronicCity,
    rupees: 60,
    instantBook: false,
    outHours: [12.5],
    backHours: [22],
    note: 'Late shift. Old Kannada songs on the way back.',
  },
  // With Divya's ride, this gives the sample rider's commute a choice of two seats.
  {
    host: 'naveen',
    from: places.hsrLayout,
    via: [places.indiranagar],
    to: places.manyata,
    rupees: 75,
    instantBook: false,
    outHours: [8.75],
    backHours: [18.25],
  },
  {
    host: 'raghav',
    from: places.koramangala,
    via: [places.vidhanaSoudha, places.mandya],
    to: places.mysuru,
    rupees: 350,
    instantBook: true,
    outHours: [7],
    backHours: [17.5],
    note: 'One short stop for tiffin at Maddur.',
  },
  {
    host: 'shruti',
    from: places.vidhanaSoudha,
    via: [places.mandya],
    to: places.mysuru,
    rupees: 300,
    instantBook: false,
    outHours: [18.5],
    backHours: [6.5],
    note: 'Small bags only, please. No smoking.',
  },
  {
    host: 'karthik',
    from: places.vidhanaSoudha,
    via: [places.vellore],
    to: places.chennai,
    rupees: 700,
    instantBook: true,
    outHours: [6],
    backHours: [],
  },
  {
    host: 'omkar',
    from: places.mumbai,
    via: [],
    to: places.pune,
    rupees: 400,
    instantBook: true,
    outHours: [17],
    backHours: [],
    note: 'By the expressway. Tolls are included.',
  },
  {
    host: 'ritu',
    from: places.delhi,
    via: [places.gurugram],
    to: places.jaipur,
    rupees: 600,
    instantBook: false,
    outHours: [7.5],
    backHours: [],
  },
  WOMEN_ONLY_RUN,
];

/** The ride that the sample host offers. */
export const COMMUTE: SampleRide = {
  from: places.koramangala,
  via: [places.indiranagar],
  to: places.manyata,
  rupees: 60,
  instantBook: false,
};
