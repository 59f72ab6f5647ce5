import type { Place } from '@humraah/contract';

function inBengaluru(label: string, lat: number, lon: number): Place {
  return { label, area: 'Bengaluru', lat, lon };
}

export const places = {
  airport: inBengaluru('Kempegowda International Airport', 13.199, 77.707),
  btmLayout: inBengaluru('BTM Layout', 12.916, 77.61),
  electronicCity: inBengaluru('Electronic City', 12.845, 77.665),
  hebbal: inBengaluru('Hebbal', 13.038, 77.592),
  hsrLayout: inBengaluru('HSR Layout', 12.912, 77.639),
  indiranagar: inBengaluru('Indiranagar', 12.973, 77.641),
  jayanagar: inBengaluru('Jayanagar', 12.929, 77.583),
  koramangala: inBengaluru('Koramangala', 12.935, 77.624),
  majestic: inBengaluru('Majestic', 12.977, 77.573),
  malleshwaram: inBengaluru('Malleshwaram', 13.003, 77.57),
  manyata: inBengaluru('Manyata Tech Park', 13.047, 77.621),
  marathahalli: inBengaluru('Marathahalli', 12.956, 77.7),
  mgRoad: inBengaluru('MG Road', 12.975, 77.607),
  vidhanaSoudha: inBengaluru('Vidhana Soudha', 12.98, 77.591),
  whitefield: inBengaluru('Whitefield', 12.97, 77.75),

  chennai: { label: 'Chennai', lat: 13.083, lon: 80.271 },
  delhi: { label: 'Delhi', lat: 28.632, lon: 77.219 },
  gurugram: { label: 'Gurugram', lat: 28.46, lon: 77.028 },
  jaipur: { label: 'Jaipur', lat: 26.915, lon: 75.8 },
  mandya: { label: 'Mandya', lat: 12.524, lon: 76.896 },
  mumbai: { label: 'Mumbai', lat: 19.073, lon: 72.88 },
  mysuru: { label: 'Mysuru', lat: 12.305, lon: 76.655 },
  pune: { label: 'Pune', lat: 18.52, lon: 73.856 },
  vellore: { label: 'Vellore', lat: 12.92, lon: 79.133 },
} satisfies Record<string, Place>;
