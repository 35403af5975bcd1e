import { createFormatter, formatDuration } from './createFormatter';
import { translate } from './translate';

const METRIC_UNITS = { areaUnit: 'ha', lengthUnit: 'm' };

test('G7: the 100 m square is 2.47 acre and 1,312.34 ft', () => {
  const formatter = createFormatter('en-US', { areaUnit: 'acre', lengthUnit: 'ft' });
  expect(formatter.formatAreaFigure(10_000)).toEqual({
    value: '2.47',
    unit: 'acre',
    companion: '107,639.10 ft²',
  });
  expect(formatter.formatLength(400)).toBe('1,312.34 ft');
});

test.each([
  ['m2', 1, 'm²'],
  ['ha', 10_000, 'ha'],
  ['km2', 1_000_000, 'km²'],
  ['acre', 4_046.8564224, 'acre'],
  ['ft2', 0.09290304, 'ft²'],
  ['mi2', 2_589_988.11, 'mi²'],
])('one %s is %d m²', (areaUnit, areaM2, symbol) => {
  expect(createFormatter('en-US', { ...METRIC_UNITS, areaUnit }).formatArea(areaM2 * 1e8)).toBe(
    `100,000,000.00 ${symbol}`,
  );
});

test.each([
  ['km', 1_000],
  ['ft', 0.3048],
  ['mi', 1_609.344],
])('one %s is %d m', (lengthUnit, lengthM) => {
  expect(createFormatter('en-US', { ...METRIC_UNITS, lengthUnit }).formatLength(lengthM * 1e6)).toBe(
    `1,000,000.00 ${lengthUnit}`,
  );
});

test('a nonzero value never displays as 0.00', () => {
  const { formatArea, formatLength } = createFormatter('en-US', { areaUnit: 'km2', lengthUnit: 'km' });
  expect([formatArea(4_000), formatArea(12), formatArea(0), formatLength(3)]).toEqual([
    '0.40 ha',
    '12.00 m²',
    '0.00 km²',
    '3.00 m',
  ]);
});

test('numbers follow the locale', () => {
  expect(createFormatter('de-DE', METRIC_UNITS).formatLength(1_312.339)).toBe('1.312,34 m');
});

test('a relative date names the year only when it differs', () => {
  const { formatRelativeDate } = createFormatter('en-US', METRIC_UNITS);
  const nowMs = new Date(2027, 0, 7, 0, 30).getTime();
  const labels = [7, 6, 3, -3].map((day) =>
    formatRelativeDate(new Date(2027, 0, day, 0, 10).toISOString(), nowMs),
  );
  expect(labels).toEqual(['Today', 'Yesterday', 'Jan 3', 'Dec 28, 2026']);
});

test('a duration gains hours when it needs them', () => {
  expect([278_900, 3_723_000].map(formatDuration)).toEqual(['4:38', '1:02:03']);
});

test('placeholders and replacement patterns in a name stay text', () => {
  expect(translate('library.moved', { subject: '%{group} $& {{x}}', group: 'North' })).toBe(
    'Moved %{group} $& {{x}} to “North”',
  );
});
