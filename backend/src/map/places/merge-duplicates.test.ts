import { expect, it } from 'vitest';
import type { SourcePlace } from './map-place';
import { mergeDuplicates } from './merge-duplicates';

function aPlace(fields: Partial<SourcePlace>): SourcePlace {
  return {
    label: 'Corner House',
    otherNames: [],
    kind: 'spot',
    importance: 0.2,
    lat: 13,
    lon: 77.6,
    ...fields,
  };
}

it('merges a place that is mapped twice, keeping the names of both', () => {
  const twice = [
    aPlace({ otherNames: ['CH'] }),
    aPlace({ lat: 13.0005, otherNames: ['ಕಾರ್ನರ್ ಹೌಸ್'] }),
  ];

  expect(mergeDuplicates(twice)).toMatchObject([{ otherNames: ['CH', 'ಕಾರ್ನರ್ ಹೌಸ್'] }]);
});

it('keeps branches that are a kilometre apart', () => {
  expect(mergeDuplicates([aPlace({ lat: 13 }), aPlace({ lat: 13.009 })])).toHaveLength(2);
});

it('puts a street at its middle piece', () => {
  const pieces = [13, 13.002, 13.005].map((lat) => aPlace({ kind: 'street', lat }));

  expect(mergeDuplicates(pieces)).toMatchObject([{ lat: 13.002 }]);
});

it('merges a metro station with its copy as a railway station', () => {
  const labels = ['Trinity Metro Station', 'Trinity Railway Station'];

  const merged = mergeDuplicates(labels.map((label) => aPlace({ kind: 'station', label })));

  expect(merged).toMatchObject([{ label: 'Trinity Metro Station' }]);
});
