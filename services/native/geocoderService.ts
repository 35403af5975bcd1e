import {
  geocodeAsync,
  getForegroundPermissionsAsync,
  type LocationGeocodedAddress,
  reverseGeocodeAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { GeocoderPermissionError } from '@/services/serviceErrors';
import type { Place } from '@/src/types/services';

/** Each result costs one reverse geocoding request, and iOS limits the request rate. */
const MAX_RESULT_COUNT = 5;

/** Only Android supplies `formattedAddress`. */
function formatAddress({ formattedAddress, name, city, region, country }: LocationGeocodedAddress): string {
  return formattedAddress ?? [...new Set([name, city, region, country])].filter(Boolean).join(', ');
}

export async function searchPlaces(query: string): Promise<Place[]> {
  if (Platform.OS === 'android' && !(await getForegroundPermissionsAsync()).granted) {
    throw new GeocoderPermissionError();
  }
  const locations = await geocodeAsync(query);
  return Promise.all(
    locations.slice(0, MAX_RESULT_COUNT).map(async ({ latitude, longitude }) => {
      // geocodeAsync returns no names. A result that cannot be reverse geocoded is named by `query`.
      const [address] = await reverseGeocodeAsync({ latitude, longitude }).catch(() => []);
      return { name: (address && formatAddress(address)) || query, lat: latitude, lon: longitude };
    }),
  );
}
