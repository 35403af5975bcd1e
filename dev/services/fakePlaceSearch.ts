import type { Place, SearchPlaces } from '@/src/types/services';

const PLACES: Place[] = [
  { name: 'Alder Farm', lat: 48.2072, lon: 15.0171 },
  { name: 'Mill Brook', lat: 48.1994, lon: 15.0312 },
  { name: 'Stonebridge', lat: 48.2121, lon: 15.0355 },
];

export const searchFixedPlaces: SearchPlaces = async () => PLACES;

export const searchWithNetworkError: SearchPlaces = () =>
  Promise.reject(new TypeError('Network request failed'));
