import { expect, it } from 'vitest';
import { fromSteps, toSteps } from './line-steps';

it('gives back the line that was packed', () => {
  const line = [
    { lat: 12.9352, lon: 77.62451, alongM: 0 },
    { lat: 12.52391, lon: 76.8962, alongM: 99_000 },
    { lat: 13.08273, lon: 80.27071, alongM: 540_000 },
  ];

  expect(fromSteps(toSteps(line))).toEqual(line);
});
