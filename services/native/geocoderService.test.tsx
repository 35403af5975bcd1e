import { geocodeAsync, getForegroundPermissionsAsync, reverseGeocodeAsync } from 'expo-location';

import { GeocoderPermissionError } from '@/services/serviceErrors';
import { setPlatform } from '@/test/native/platform';

import { searchPlaces } from './geocoderService';

jest.mock('expo-location');

const LOCATION = { latitude: 48.23, longitude: 15.33 };

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
  getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  geocodeAsync.mockResolvedValue([LOCATION]);
  reverseGeocodeAsync.mockResolvedValue([]);
});

test.each([
  ['3390 Melk, Austria', [{ formattedAddress: '3390 Melk, Austria', name: '1' }]],
  ['Melk, Austria', [{ name: 'Melk', city: 'Melk', region: null, country: 'Austria' }]],
  ['melk', [{ name: null }]],
  ['melk', []],
])('a result is named "%s" for addresses=%j', async (expectedName, addresses) => {
  reverseGeocodeAsync.mockResolvedValue(addresses);
  expect(await searchPlaces('melk')).toEqual([{ name: expectedName, lat: 48.23, lon: 15.33 }]);
});

test('a failed reverse lookup keeps the result', async () => {
  reverseGeocodeAsync.mockRejectedValue(new Error('Geocoding rate limit exceeded'));
  expect(await searchPlaces('melk')).toMatchObject([{ name: 'melk' }]);
});

test('at most five results are reverse geocoded', async () => {
  geocodeAsync.mockResolvedValue(Array(9).fill(LOCATION));
  await searchPlaces('melk');
  expect(reverseGeocodeAsync).toHaveBeenCalledTimes(5);
});

test('an unreachable geocoder rejects', async () => {
  geocodeAsync.mockRejectedValue(new Error('UNAVAILABLE'));
  await expect(searchPlaces('melk')).rejects.toThrow('UNAVAILABLE');
});

test('Android requires the location permission', async () => {
  setPlatform('android');
  await expect(searchPlaces('melk')).rejects.toBeInstanceOf(GeocoderPermissionError);
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await searchPlaces('melk')).toHaveLength(1);
});
