import { METRES_PER_DEGREE } from '@humraah/contract';
import { expect, it } from 'vitest';
import { nameKerb } from './name-kerb';

const kerb = { lat: 0, lon: 0 };

function aPlace(label, kind, awayM) {
  return { label, kind, area: '', importance: 0.3, lat: awayM / METRES_PER_DEGREE, lon: 0 };
}

it('prefers a bus stop to a nearer shop', () => {
  const around = [aPlace('Raj Stores', 'spot', 5), aPlace('Agara Bus Stop', 'bus-stop', 30)];

  expect(nameKerb(kerb, around).label).toBe('Agara Bus Stop');
});

it('prefers a shop in sight to the name of the road', () => {
  const around = [aPlace('Outer Ring Road', 'street', 5), aPlace('Raj Stores', 'spot', 90)];

  expect(nameKerb(kerb, around).label).toBe('Near Raj Stores');
});

it('never takes the name of a flyover', () => {
  const around = [aPlace('Agara Flyover', 'street', 5), aPlace('Agara', 'locality', 600)];

  expect(nameKerb(kerb, around).label).toBe('Agara');
});
