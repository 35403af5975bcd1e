import { searchMeasurements } from './searchMeasurements';

const MEASUREMENTS = [
  { name: 'Café', description: '' },
  { name: 'Søndergård', description: 'Winter WHEAT' },
  { name: 'Miller’s Straße', description: '' },
  { name: 'खेत १', description: '50% (dry)' },
];

test.each([
  ['D7: without the accent', 'cafe', ['Café']],
  ['with a decomposed accent', 'CAFE\u0301 ', ['Café']],
  ['across name and notes', 'wheat sondergard', ['Søndergård']],
  ['with a straight apostrophe', "miller's strasse", ['Miller’s Straße']],
  ['with pattern characters', '% (', ['खेत १']],
  ['in Devanagari', 'खेत', ['खेत १']],
  ['with one missing word', 'cafe wheat', []],
])('%s, a query finds the expected measurements', (_, query, expectedNames) => {
  expect(searchMeasurements(MEASUREMENTS, query).map(({ name }) => name)).toEqual(expectedNames);
});
