interface CarShape {
  paint: 'green' | 'blue' | 'orange';
  body: string;
  windows: string;
  /** The pillars are drawn over the windows in the body's colour. */
  pillars: string;
  /** The seams are the door edges and handles. */
  seams: string;
  /** The trim is the dark parts, such as the sill, roof rail and spare wheel. */
  trim: string;
  headlamp: string;
  tailLamp: string;
  wheelXs: [number, number];
  wheelRadius: number;
}

/** Each car faces right on a canvas of 160 by 80, with the road at y = 74. */
export const CAR_SHAPES = {
  mini: {
    paint: 'green',
    body: 'M28 65Q22 65 22 58V48Q22 43 25 39L33 24Q36 19 44 18Q64 16 82 18Q89 19 94 24L108 37L126 41Q137 44 138 53V59Q138 65 132 65Z',
    windows: 'M33 38L39 26Q41 22 46 22Q64 20 81 22Q86 22 90 26L102 38Z',
    pillars: 'M70 20V39M47 21L43 39',
    seams: 'M70 41V59M103 41Q104 46 102 50M75 45H81M50 45H56',
    trim: 'M40 61H120V65H40Z',
    headlamp: 'M124 44Q133 45 135 51H129Q125 50 124 44Z',
    tailLamp: 'M23 43H28Q29 50 22 51V48Z',
    wheelXs: [44, 114],
    wheelRadius: 11,
  },
  sedan: {
    paint: 'blue',
    body: 'M13 65Q5 64 5 57V45Q5 39 11 39L27 37L43 25Q49 20 58 20H84Q92 20 98 25L114 38L141 42Q154 45 155 54V59Q155 65 149 65Z',
    windows: 'M35 38L47 28Q52 24 59 24H83Q90 24 95 28L107 39Z',
    pillars: 'M73 22V40M50 25L48 40',
    seams: 'M73 42V59M108 42Q110 50 107 59M78 45H84M47 45H53',
    trim: 'M36 61H126V65H36Z',
    headlamp: 'M139 45Q149 46 152 51H145Q141 50 139 45Z',
    tailLamp: 'M5 44H17Q15 49 5 49Z',
    wheelXs: [36, 126],
    wheelRadius: 11,
  },
  suv: {
    paint: 'orange',
    body: 'M16 63Q10 63 10 57V36L15 17Q17 11 24 11H90Q97 11 101 16L113 32L143 35Q152 36 153 45V57Q153 63 147 63Z',
    windows: 'M17 32L20 19Q21 15 26 15H89Q94 15 97 19L107 32Z',
    pillars: 'M74 13V33M44 13L42 33',
    seams: 'M74 36V55M108 36Q110 44 107 52M79 40H86M49 40H56',
    trim: 'M10 56H153V58Q153 64 147 64H16Q10 64 10 58ZM28 11V8Q28 6 31 6H80Q83 6 85 11H81L79 8.5H32V11ZM10 33V53H7Q4 53 4 49V37Q4 33 7 33Z',
    headlamp: 'M140 39H149Q151 41 151 45H143Q140 44 140 39Z',
    tailLamp: 'M10 37H16V44Q16 46 10 46Z',
    wheelXs: [39, 125],
    wheelRadius: 13,
  },
} satisfies Record<string, CarShape>;
