export const PRETEND_PLACES = {
  Koramangala: { lat: 12.935, lon: 77.624 },
  'BTM Layout': { lat: 12.916, lon: 77.61 },
  Indiranagar: { lat: 12.973, lon: 77.641 },
  Whitefield: { lat: 12.97, lon: 77.75 },
  Airport: { lat: 13.199, lon: 77.707 },
};
