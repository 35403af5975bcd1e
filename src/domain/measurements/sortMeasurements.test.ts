import fc from 'fast-check';

import { PROPERTY_TEST_OPTIONS } from '@/test/support/geodesy';

import { sortMeasurements } from './sortMeasurements';

const MEASUREMENTS = [
  { name: 'Field 10', type: 'area', areaM2: 50, createdAt: '2027-01-03' },
  { name: 'éclair lane', type: 'distance', lengthM: 900, createdAt: '2027-01-01' },
  { name: 'Well', type: 'marker', createdAt: '2027-01-04' },
  { name: 'Field 2', type: 'area', areaM2: 700, createdAt: '2027-01-02' },
];

test.each([
  ['D7: numbers in names compare by value', 'nameAscending', ['éclair lane', 'Field 2', 'Field 10', 'Well']],
  ['names sort in reverse', 'nameDescending', ['Well', 'Field 10', 'Field 2', 'éclair lane']],
  ['the newest comes first', 'newest', ['Well', 'Field 10', 'Field 2', 'éclair lane']],
  ['the oldest comes first', 'oldest', ['éclair lane', 'Field 2', 'Field 10', 'Well']],
  ['the largest area comes first', 'largest', ['Field 2', 'Field 10', 'éclair lane', 'Well']],
  ['the smallest area comes first', 'smallest', ['Field 10', 'Field 2', 'éclair lane', 'Well']],
])('%s in the order %s', (_, order, expectedNames) => {
  expect(sortMeasurements(MEASUREMENTS, order).map(({ name }) => name)).toEqual(expectedNames);
});

test('a sort by size orders any areas as a numeric comparison does', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1e6)), fc.constantFrom(0.01, 1, 1e7), (values, scale) => {
      const areas = values.map((value) => ({ type: 'area', areaM2: value * scale }));
      expect(sortMeasurements(areas, 'largest')).toEqual(
        areas.toSorted((first, second) => second.areaM2 - first.areaM2),
      );
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
